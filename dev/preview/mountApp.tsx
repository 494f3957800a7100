import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {createPreviewApi} from 'dev/stand-ins/createPreviewApi';
import {App} from 'src/App';
import {scrollRowOnWheel} from './scrollRowOnWheel';

const LOCK_NAME = 'paralela-database';
/** A reloading page releases its lock well within this time. */
const LOCK_NOTICE_DELAY_MS = 1500;

/** BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under an older name. */
function addFocusedInputAlias(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}

/** Resolves when no other tab has the database. The lock is held until this page closes. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export async function mountApp(container: HTMLElement): Promise<void> {
  const root = createRoot(container);
  const timeoutId = setTimeout(
    () =>
      root.render(
        <p className="page-message">
          The preview is open in another tab, which holds the database. Close
          that tab to continue here.
        </p>,
      ),
    LOCK_NOTICE_DELAY_MS,
  );
  await acquireDatabaseLock();
  clearTimeout(timeoutId);
  addFocusedInputAlias();
  addEventListener('wheel', scrollRowOnWheel);
  window.preview = createPreviewApi();
  root.render(<App services={window.preview.services} />);
}
