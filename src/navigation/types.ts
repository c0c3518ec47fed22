import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SourceRegion } from '../api/types';

export type RootStackParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  Tracker: undefined;
  Capture: { retakeIndex: number | null } | undefined;
  Processing: undefined;
  DocumentDetail: { documentId: string };
  EditFields: { documentId: string };
  PageZoom: {
    documentId: string;
    pageIndex: number;
    field?: SourceRegion['field'];
  };
  GuideList: undefined;
  GuideDetail: { slug: string };
  Paywall: undefined;
  Settings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
