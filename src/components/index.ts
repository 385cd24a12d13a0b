export { CountBadge } from './badges/CountBadge';
export { IconTile } from './badges/IconTile';
export { JurisdictionBadge } from './badges/JurisdictionBadge';
export { StatusChip } from './badges/StatusChip';
export { UnitPlate } from './badges/UnitPlate';

export { Icon, type IconName } from './base/Icon';
export { Pressable } from './base/Pressable';
export { Text } from './base/Text';
export type { Tone } from './base/tones';

export { AddPill } from './buttons/AddPill';
export { Button, type Action } from './buttons/Button';
export { ButtonRow } from './buttons/ButtonRow';
export { ChipButton } from './buttons/ChipButton';
export { IconButton } from './buttons/IconButton';

export { Choice } from './choices/Choice';
export { FilterPill } from './choices/FilterPill';
export type { Option } from './choices/option';
export { QuarterBar } from './choices/QuarterBar';
export { SegmentedControl } from './choices/SegmentedControl';
export { SwitchRow } from './choices/SwitchRow';
export { UnderlineTabs } from './choices/UnderlineTabs';

export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { FailedState } from './feedback/FailedState';
export { LoadingState } from './feedback/LoadingState';
export { ProgressBar } from './feedback/ProgressBar';

export { DateField, TimeField } from './fields/DateTimeFields';
export { FieldNote } from './fields/FieldNote';
export { JurisdictionField, type JurisdictionFieldProps } from './fields/JurisdictionField';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { NumberField, TextField } from './fields/TextField';

export { Band } from './layout/Band';
export { Card } from './layout/Card';
export { Columns } from './layout/Columns';
export { BackHeader, TabHeader, WordmarkHeader } from './layout/Header';
export { Logo } from './layout/Logo';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { SectionTitle } from './layout/SectionTitle';

export { DayList } from './lists/DayList';
export { ListHeading } from './lists/ListHeading';
export { Row } from './lists/Row';

export { ScreenBoundary } from './navigation/ScreenBoundary';
export { useLeaveGuard } from './navigation/useLeaveGuard';

export { confirm } from './overlay/confirm';
export { useDismissGuard } from './overlay/dismissal';
export { closeOverlays, type Close } from './overlay/layers';
export { openSheet } from './overlay/openSheet';
export { openViewer } from './overlay/openViewer';
export { OverlayHost } from './overlay/OverlayHost';
export { toast } from './overlay/toast';

export { jurisdictionGroups } from './pickers/jurisdictionGroups';
export { pickJurisdiction } from './pickers/pickJurisdiction';
export { pickOption } from './pickers/pickOption';

export { useColors, useLargeText, useScheme, useTextScale, type ThemeChoice } from './theme/theme';
export { ThemeRoot } from './theme/ThemeRoot';
export { useFontsReady } from './theme/useFontsReady';
