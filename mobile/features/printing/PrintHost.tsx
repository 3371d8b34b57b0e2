import { createContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from '@/components/feedback/toast';
import { useStableHandler } from '@/components/use-stable-handler';
import { printImage } from '@/services/printer/print-image';
import { DOTS_ACROSS } from '@/services/printer/printer';
import { Queue } from '@/services/queue';
import { useProvided, useServices, useSetting } from '@/store/hooks';
import type { Paper } from './paper';
import { SlipView } from './SlipView';
import { useDocuments } from './use-documents';

interface PrintJob {
  slip: Paper;
  /** What goes on A4 instead, when that differs. */
  page?: Paper;
}

const PrintContext = createContext<((job: PrintJob) => void) | null>(null);

/** Prints in the background: on the thermal printer if there is one, or else by the system's dialog. */
export const usePrint = () => useProvided(PrintContext);

interface Drawing {
  paper: Paper;
  dotsAcross: number;
  onDrawn: () => void;
}

export function PrintHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { thermal } = useServices().device;
  const [printer] = useSetting('printer');
  const documents = useDocuments();
  const [jobs] = useState(() => new Queue());
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const [drawn, setDrawn] = useState(0);
  const canvas = useRef<View>(null);

  const print = useStableHandler(({ slip, page = slip }: PrintJob) => {
    const offerPdf = () =>
      toast(t('printers.notFound'), 'bad', () => documents.sharePdf(page.title, [page]));
    const port = printer && thermal?.[printer.kind];
    if (!port) return void documents.print(page).catch(offerPdf);

    jobs
      .add(async () => {
        await new Promise<void>((onDrawn) =>
          setDrawing({ paper: slip, dotsAcross: DOTS_ACROSS[printer.paperMm], onDrawn }),
        );
        const picture = await thermal.capture(canvas.current ?? {}).finally(() => {
          setDrawing(null);
          setDrawn((count) => count + 1);
        });
        await printImage(port, printer, picture);
      })
      .catch(offerPdf);
  });

  return (
    <PrintContext value={print}>
      {drawing && (
        // Off the screen's edge. Its views exist one frame after its layout does.
        <View
          key={drawn}
          ref={canvas}
          testID="slip"
          aria-hidden
          collapsable={false}
          onLayout={() => requestAnimationFrame(drawing.onDrawn)}
          style={{ position: 'absolute', right: '100%' }}
        >
          <SlipView {...drawing} letterhead={documents.letterhead} />
        </View>
      )}
      {children}
    </PrintContext>
  );
}
