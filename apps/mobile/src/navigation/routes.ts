import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

type OfTag = { tagId: string };

export type Routes = {
  Home: undefined;
  History: Partial<OfTag> | undefined;
  Points: undefined;
  Settings: undefined;
  AddTag: undefined;
  TagDetail: OfTag;
  EditTag: OfTag;
  ChangePin: OfTag;
  VendorBlocks: OfTag;
  TopUp: undefined;
  Mandate: undefined;
  MandateForm: undefined;
  Refund: undefined;
  CloseAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

const DOCKED = ['Home', 'History', 'Points', 'Settings'] as const;
export type DockedRoute = (typeof DOCKED)[number];

export function isDocked(name: string): name is DockedRoute {
  return DOCKED.some((docked) => docked === name);
}

/** After a slow save the holder may have left already, and going back again would close another screen. */
export function leaveIfShown(navigation: Pick<Navigation, 'isFocused' | 'goBack'>): void {
  if (navigation.isFocused()) navigation.goBack();
}
