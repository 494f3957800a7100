import './frame.css';
import {useRef, useState, useSyncExternalStore, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {
  SWITCHES,
  SWITCH_NAMES,
  getSwitchKey,
  readSwitch,
} from 'dev/stand-ins/switches';
import type {Size} from 'src/domain/court/layout';
import {DataControls} from './DataControls';

const PHONE_SIZE: Size = {width: 390, height: 844};
const TABLET_SIZE: Size = {width: 768, height: 1024};
/** The room that the panel and the bezel take. */
const RESERVED_SIZE: Size = {width: 360, height: 80};

function subscribeToResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

function Workbench(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [isTablet, setIsTablet] = useState(false);
  const [isLandscape, setIsLandscape] = useState(false);
  const portraitSize = isTablet ? TABLET_SIZE : PHONE_SIZE;
  const size = isLandscape
    ? {width: portraitSize.height, height: portraitSize.width}
    : portraitSize;
  const zoom = useSyncExternalStore(subscribeToResize, () =>
    Math.min(
      1,
      (innerWidth - RESERVED_SIZE.width) / size.width,
      (innerHeight - RESERVED_SIZE.height) / size.height,
    ),
  );
  const getAppWindow = (): Window => iframeRef.current?.contentWindow as Window;

  return (
    <div className="workbench">
      <div
        className="device"
        style={{width: size.width * zoom, height: size.height * zoom}}>
        <iframe
          ref={iframeRef}
          title="Paralela"
          src="?app"
          style={{...size, transform: `scale(${zoom})`}}
        />
      </div>
      <aside className="panel">
        <h1>Paralela preview</h1>
        <h2>Device</h2>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        <button onClick={() => setIsTablet(!isTablet)}>
          {isTablet ? 'Phone size' : 'Tablet size'}
        </button>
        <h2>Stand-ins</h2>
        {SWITCH_NAMES.map(name => (
          <label key={name}>
            {SWITCHES[name].label}
            <select
              defaultValue={readSwitch(name)}
              onChange={event =>
                localStorage.setItem(getSwitchKey(name), event.target.value)
              }>
              {SWITCHES[name].values.map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <h2>Data</h2>
        <DataControls getAppWindow={getAppWindow} />
      </aside>
    </div>
  );
}

export function mountFrame(container: HTMLElement): void {
  createRoot(container).render(<Workbench />);
}
