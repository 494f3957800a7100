import {useRef, useState, type ChangeEvent, type ReactElement} from 'react';
import {loadSampleLibrary} from 'dev/sample-library/loadSampleLibrary';
import type {PreviewApi} from './PreviewApi';

interface Props {
  readonly getAppWindow: () => Window;
}

/** The panel's buttons that act on the running app. */
export function DataControls({getAppWindow}: Props): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const restartApp = (): void => getAppWindow().location.reload();

  async function runInApp(
    task: (preview: PreviewApi) => Promise<void> | void,
  ): Promise<void> {
    // The app's window has no `preview` while it loads or waits for another tab to close.
    const {preview} = getAppWindow();
    if (!preview) {
      setErrorMessage("The app isn't running in this tab yet.");
      return;
    }
    setErrorMessage(null);
    try {
      await task(preview);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  function handleLoadClick(): void {
    runInApp(async ({services}) => {
      await loadSampleLibrary(services);
      restartApp();
    });
  }

  function handleFileChange({target}: ChangeEvent<HTMLInputElement>): void {
    for (const file of target.files ?? []) {
      runInApp(preview => preview.receiveFile(file));
    }
    // Choosing the same file again fires a change event only if the value was cleared.
    target.value = '';
  }

  return (
    <>
      <button onClick={handleLoadClick}>Load the sample library</button>
      <button onClick={() => fileInputRef.current?.click()}>
        Open a file with Paralela
      </button>
      <input
        ref={fileInputRef}
        type="file"
        hidden
        onChange={handleFileChange}
      />
      <button onClick={restartApp}>Restart the app</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
