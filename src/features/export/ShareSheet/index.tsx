import {useState, type ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {CaptureHost} from 'src/features/export/capture/CaptureHost';
import {useDrawingCapture} from 'src/features/export/capture/useDrawingCapture';
import type {ShareSubject} from 'src/features/export/types';
import {ShareContent} from './ShareContent';

export type {ShareSubject};

interface Props {
  /** Null closes the sheet, which cancels a running export. */
  readonly subject: ShareSubject | null;
  readonly onClose: () => void;
}

export function ShareSheet({subject, onClose}: Props): ReactElement {
  const {mountRequest, captureDrawing} = useDrawingCapture();
  // Held outside the sheet's content, so that reopening the sheet does not bring the names back.
  const [isNumbersOnly, setIsNumbersOnly] = useState(false);
  return (
    <>
      <CaptureHost request={mountRequest} />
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
