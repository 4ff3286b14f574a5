import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/feedback/NotFoundState';

export default function UnmatchedRoute(): ReactNode {
  return <NotFoundState subject="Page" />;
}
