import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { type Drawing, toPoints } from '@/domain/print/drawing';
import { toHtml } from '@/domain/print/markup';

async function pageOf(drawing: Drawing) {
  const font = await Asset.fromModule(Figtree_800ExtraBold).downloadAsync();
  return {
    // WebKit prints a CSS millimetre a little too large, while Android's dialog ignores the paper size given here.
    html: toHtml(
      drawing,
      `data:font/ttf;base64,${await new File(font.localUri ?? font.uri).base64()}`,
      Platform.OS === 'ios',
    ),
    width: Math.ceil(toPoints(drawing.paper.width)),
    height: Math.ceil(toPoints(drawing.paper.height)),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  };
}

/** Opens the system's print dialog. Closing it without printing is not a failure, though iOS reports it as one. */
export async function print(drawing: Drawing): Promise<void> {
  await Print.printAsync({
    ...(await pageOf(drawing)),
    orientation: drawing.paper.width > drawing.paper.height ? 'landscape' : 'portrait',
  }).catch((error: Error & { code?: string }) => {
    if (!/PRINT_INCOMPLETE|PrintIncomplete|did not complete/.test(`${error.code} ${error.message}`))
      throw error;
  });
}

export async function sharePdf(drawing: Drawing): Promise<void> {
  const { uri } = await Print.printToFileAsync(await pageOf(drawing));
  await Sharing.shareAsync(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: drawing.title,
  });
}

export const preparePrinter = async (): Promise<unknown> => undefined;
