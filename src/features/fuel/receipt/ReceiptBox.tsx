import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ReceiptEdit } from '@/actions/fuel';
import { quietly } from '@/actions/patience';
import {
  Card,
  ChipButton,
  Icon,
  openViewer,
  Pressable,
  Text,
  useTask,
  useWithPro,
} from '@/components';
import { fileUri } from '@/lib/files';
import { discardTemporary, openPdf, type ReceiptDraft } from '@/lib/receipts';
import type { Receipt } from '@/rules/records';

import { ReceiptImage } from './ReceiptImage';
import { askForReceipt, SOURCES, type ReceiptSource } from './sources';
import { ZoomableReceipt } from './ZoomableReceipt';

/** The stored receipt, ready to show: undefined while it is looked for, and null if there is no file. */
function useStoredFile(stored: Receipt | null): ReceiptDraft | null | undefined {
  const [uri, setUri] = useState<string | null>();
  const name = stored?.fileUri;
  useEffect(() => {
    if (name) void quietly(fileUri(name)).then(setUri);
  }, [name]);
  if (!stored || uri === null) return null;
  return uri === undefined ? undefined : { ...stored, uri };
}

const view = ({ uri, mimeType }: ReceiptDraft): Promise<unknown> =>
  mimeType === 'application/pdf'
    ? openPdf(uri)
    : openViewer({ title: 'Receipt', content: () => <ZoomableReceipt uri={uri} /> });

interface Props {
  stored: Receipt | null;
  edit: ReceiptEdit;
  onEdit: (edit: ReceiptEdit) => void;
}

export function ReceiptBox({ stored, edit, onEdit }: Props): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const { run } = useTask();
  const storedFile = useStoredFile(stored);
  const shown = edit === 'unchanged' ? storedFile : edit;

  async function attach(draft: ReceiptDraft | null): Promise<void> {
    if (!draft) return;
    // A large photo takes seconds to shrink, and the form may have been left meanwhile.
    if (navigation.isFocused()) onEdit(draft);
    else await discardTemporary(draft.uri);
  }

  const attachFrom = (open: ReceiptSource['open']): (() => void) =>
    withPro(() => run('Receipt not attached', () => open().then(attach)));

  if (shown === undefined) return <View className="h-28 rounded-xl bg-canvas" />;
  if (shown === null) {
    return (
      <View className="items-center rounded-lg border border-dashed border-outline bg-canvas px-2 pb-2 pt-4">
        <Icon name="receipt-outline" size={28} color="muted" />
        <Text variant="strong" className="text-center text-soft">
          {stored && edit === 'unchanged'
            ? "The receipt's file is gone. Attach it again."
            : 'Attach the receipt'}
        </Text>
        <View className="w-full flex-row flex-wrap justify-center gap-x-2">
          {SOURCES.map(({ label, icon, open }) => (
            <ChipButton key={label} label={label} icon={icon} onPress={attachFrom(open)} />
          ))}
        </View>
      </View>
    );
  }

  const isPdf = shown.mimeType === 'application/pdf';
  return (
    <Card variant="outline" className="min-h-28 flex-row items-center gap-3 p-2">
      <Pressable
        aria-label="View receipt"
        onPress={() => run("The receipt didn't open", () => view(shown))}
        className="h-24 w-20 items-center justify-center overflow-hidden rounded-lg bg-panel"
      >
        {isPdf ? (
          <Icon name="document-text" size={36} color="brand" />
        ) : (
          <ReceiptImage uri={shown.uri} fit="cover" />
        )}
        <View className="absolute bottom-1 right-1 rounded-full bg-toast p-1">
          <Icon name="expand" size={14} color="onFill" />
        </View>
      </Pressable>
      <View className="flex-1">
        <Text variant="strong">{isPdf ? 'PDF attached' : 'Photo attached'}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          <ChipButton
            icon="repeat"
            label="Replace"
            onPress={attachFrom(() => askForReceipt('Replace the receipt'))}
          />
          <ChipButton
            icon="close"
            label="Remove"
            onPress={withPro(() => onEdit(stored ? null : 'unchanged'))}
          />
        </View>
      </View>
    </Card>
  );
}
