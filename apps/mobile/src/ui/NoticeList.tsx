import type { NoticeContent } from '@bank/client/presentation';
import { Notice } from './Notice';

export function NoticeList({ notices }: { notices: readonly NoticeContent[] }) {
  return notices.map((notice) => <Notice key={notice.title ?? notice.message} {...notice} />);
}
