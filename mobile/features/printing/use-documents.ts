import { useLanguage, useMember, useServices } from '@/store/hooks';
import { useLogo } from '../settings/queries';
import type { Letterhead, Paper } from './paper';
import { papersAsHtml } from './paper-html';

/** A4 documents on the business's letterhead. */
export function useDocuments() {
  const { documents } = useServices().device;
  const { name, phone } = useMember().business;
  const language = useLanguage();
  const letterhead: Letterhead = { name, phone, logo: useLogo() };
  const html = (fileTitle: string, papers: Paper[]) =>
    papersAsHtml({ papers, letterhead, language, fileTitle });
  return {
    letterhead,
    sharePdf: (title: string, papers: Paper[]) => documents.sharePdf(html(title, papers), title),
    print: (paper: Paper) => documents.print(html(paper.title, [paper])),
  };
}
