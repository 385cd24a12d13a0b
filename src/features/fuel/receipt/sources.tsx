import { View } from 'react-native';

import { draftFromLibrary, draftFromPdf } from '@/actions/receiptDrafts';
import {
  confirm,
  explainPermission,
  openSheet,
  openViewer,
  Row,
  type IconName,
} from '@/components';
import { askForCamera, isCameraUnasked } from '@/lib/camera';
import type { ReceiptDraft } from '@/lib/receipts';
import { HAS_SYSTEM_SETTINGS, openSystemSettings } from '@/lib/systemSettings';

import { ReceiptCamera } from './ReceiptCamera';

async function libraryInstead(): Promise<ReceiptDraft | null> {
  const wanted = await confirm({
    title: "The camera isn't available",
    body: 'Allow it for Quartermile in your settings, or choose a photo that you already took.',
    confirmLabel: 'Choose photo',
    link: HAS_SYSTEM_SETTINGS ? { label: 'Open settings', onPress: openSystemSettings } : undefined,
  });
  return wanted ? draftFromLibrary() : null;
}

const explainCamera = (): Promise<boolean> =>
  explainPermission(
    'Photograph your receipts',
    'Quartermile uses the camera only for fuel receipts. The photos stay on this phone.',
  );

async function draftFromCamera(): Promise<ReceiptDraft | null> {
  if ((await isCameraUnasked()) && !(await explainCamera())) return null;
  if (!(await askForCamera())) return libraryInstead();
  const outcome = await openViewer<ReceiptDraft | 'broken'>({
    title: 'Photograph the receipt',
    content: (close) => <ReceiptCamera onUse={close} onBroken={() => close('broken')} />,
  });
  return outcome === 'broken' ? libraryInstead() : (outcome ?? null);
}

export interface ReceiptSource {
  label: string;
  icon: IconName;
  /** Resolves null when the driver cancels. */
  open: () => Promise<ReceiptDraft | null>;
}

export const SOURCES: ReceiptSource[] = [
  { label: 'Camera', icon: 'camera', open: draftFromCamera },
  { label: 'Photos', icon: 'images', open: draftFromLibrary },
  { label: 'PDF', icon: 'document', open: draftFromPdf },
];

/** Asks where the receipt is, then gets it from there. */
export async function askForReceipt(title: string): Promise<ReceiptDraft | null> {
  const chosen = await openSheet<ReceiptSource>({
    title,
    content: (close) => (
      <View>
        {SOURCES.map((source) => (
          <Row
            key={source.label}
            icon={source.icon}
            title={source.label}
            onPress={() => close(source)}
          />
        ))}
      </View>
    ),
  });
  return chosen ? chosen.open() : null;
}
