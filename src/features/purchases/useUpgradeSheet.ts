import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

export type UpgradeReason = 'flowLimit' | 'ads';

export interface UpgradeSheetProps {
  readonly reason: UpgradeReason;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

interface UpgradeSheetControl {
  readonly upgradeSheet: UpgradeSheetProps;
  openUpgradeSheet(): void;
}

export function useUpgradeSheet(reason: UpgradeReason): UpgradeSheetControl {
  const [isOpen, setIsOpen] = useState(false);
  return {
    upgradeSheet: {
      reason,
      isOpen,
      onClose: useCallback(() => setIsOpen(false), []),
    },
    openUpgradeSheet: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
  };
}
