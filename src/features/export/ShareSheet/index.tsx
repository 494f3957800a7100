import {useRef, useState, type ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {CaptureHost} from 'src/features/export/capture/CaptureHost';
import type {CaptureDrawing} from 'src/features/export/capture/useDrawingCapture';
import type {ShareSubject} from 'src/features/export/types';
import {ShareContent} from './ShareContent';

export type {ShareSubject};

interface Props {
  /** Null closes the sheet, which cancels a running export. */
  readonly subject: ShareSubject | null;
  readonly onClose: () => void;
}

export function ShareSheet({subject, onClose}: Props): ReactElement {
  const captureRef = useRef<CaptureDrawing>(null);
  const captureDrawing: CaptureDrawing = (drawing, signal) =>
    captureRef.current?.(drawing, signal) ??
    Promise.reject(new Error('CaptureHost is not mounted'));
  // Held outside the sheet's content, so that reopening the sheet does not bring the names back.
  const [isNumbersOnly, setIsNumbersOnly] = useState(false);
  return (
    <>
      <CaptureHost ref={captureRef} />
      <Sheet isOpen={subject !== null} onClose={onClose}>
        {subject && (
          <ShareContent
            subject={subject}
            captureDrawing={captureDrawing}
            isNumbersOnly={isNumbersOnly}
            onToggleNumbersOnly={() => setIsNumbersOnly(isOn => !isOn)}
          />
        )}
      </Sheet>
    </>
  );
}
