import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FlowKind} from 'src/domain/flow/types';
import type {LibraryItemKind} from 'src/domain/library/types';
import type {IncomingFile} from 'src/services/IncomingFiles';

export type RootRoutes = {
  /** A new `revealId` shows the tab of `kind` with its filters cleared. */
  Home: {readonly kind: LibraryItemKind; readonly revealId: string} | undefined;
  Tutorial: undefined;
  NewFlow: {readonly folderId: string | null} | undefined;
  Samples: {readonly kind: FlowKind; readonly folderId?: string | null};
  Board: {readonly flowId: string};
  NoteEditor: {readonly noteId: string};
  Presenter: {readonly noteId: string; readonly entryIndex?: number};
  Import: {readonly file: IncomingFile};
  Team: undefined;
  /** `flowId` offers to save that flow's starting positions. */
  Formations: {readonly flowId: string} | undefined;
  Settings: undefined;
  Store: undefined;
};

export type SceneProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RootRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
