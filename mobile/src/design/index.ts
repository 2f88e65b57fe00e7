export { Badge } from './components/Badge';
export { Banner } from './components/Banner';
export { BrandHeader } from './components/BrandHeader';
export { Button, type Action } from './components/Button';
export { Card, DividedList, Divider, ListCard, TouchableCard } from './components/Card';
export { CardSegment } from './components/CardSegment';
export { Chip, ChipScroller } from './components/Chip';
export { ChipSelector } from './components/ChipSelector';
export { Entrance } from './components/Entrance';
export { Figure } from './components/Figure';
export { IconButton } from './components/IconButton';
export { IconTile } from './components/IconTile';
export { Column, EqualColumns, Row } from './components/Layout';
export { ListRow, RowContent } from './components/ListRow';
export { Logo } from './components/Logo';
export { RadioList } from './components/RadioList';
export { SectionHeader } from './components/SectionHeader';
export { SegmentedControl, type Option } from './components/SegmentedControl';
export { CheckboxRow, RadioIndicator, RadioRow, SwitchRow } from './components/SelectionRows';
export { SelectRow } from './components/SelectRow';
export { StatusCard } from './components/StatusCard';
export { Text } from './components/Text';
export { Touchable } from './components/Touchable';
export type { FieldProps } from './fields/FieldContainer';
export { FieldError } from './fields/FieldError';
export { PickerField, type PickerFieldProps } from './fields/PickerField';
export { SelectField } from './fields/SelectField';
export { TextField, type TextFieldProps } from './fields/TextField';
export { createHorizontalPan } from './horizontalPan';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { OptionSheet } from './overlays/OptionSheet';
export { OverlayProvider } from './overlays/OverlayProvider';
export { useConfirmation, useDismissOverlaysOnUnmount, useToast } from './overlays/overlayStore';
export { Sheet } from './overlays/Sheet';
export { GradientScreen } from './screens/GradientScreen';
export { navigateBack } from './screens/navigateBack';
export { ScreenList } from './screens/ScreenList';
export { StackScreen, type StackScreenProps } from './screens/StackScreen';
export { TabScreen } from './screens/TabScreen';
export { createThemedStyles, ThemeContext, useTheme } from './themeContext';
export { THEMES, type ColorName, type ColorPair, type Theme, type Tone } from './themes';
export {
  fontFamilies,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from './tokens';
export { announceMessage, AnnouncementsMutedContext, useAnnouncement } from './useAnnouncement';
export { useAppFonts } from './useAppFonts';
export { useHardwareBack } from './useHardwareBack';
export { useHasLargeText } from './useHasLargeText';
