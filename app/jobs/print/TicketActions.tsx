import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PrintDocument } from '@/services/printing/Printer';
import type { OutgoingFile } from '@/services/sharing/Sharing';

interface TicketActionsProps {
  document: PrintDocument;
  baseName: string;
}

export function TicketActions({ document, baseName }: TicketActionsProps): ReactElement {
  const { printer, sharing } = useServices();

  async function createFile(): Promise<OutgoingFile> {
    return { baseName, format: 'pdf', content: { uri: await printer.createPdfFile(document) } };
  }

  const save = useAction(async () => {
    if (await sharing.saveFile(await createFile())) showToast({ message: 'PDF saved' });
  });
  const share = useAction(async () => sharing.shareFile(await createFile()));
  const print = useAction(() => printer.printDocument(document));
  const isBusy = save.isRunning || share.isRunning || print.isRunning;

  const buttons = [
    { title: 'Save', icon: 'download-outline', variant: 'tinted', action: save },
    { title: 'Share', icon: 'share-outline', variant: 'tinted', action: share },
    { title: 'Print', icon: 'print-outline', variant: 'filled', action: print },
  ] as const;

  return (
    <View style={styles.row}>
      {buttons.map(({ action, ...button }) => (
        <Button
          key={button.title}
          {...button}
          isCompact
          isLoading={action.isRunning}
          isDisabled={isBusy}
          onPress={action.run}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.gap },
  button: { flexGrow: 1, minHeight: 50 },
}));
