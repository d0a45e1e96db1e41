import { type ComponentProps, type ReactElement, useState } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Text that a screen reader says when it changes. On a phone, Text ignores `aria-live`. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const [unchanged, setUnchanged] = useState<string | null>(props.children);
  if (unchanged !== null && unchanged !== props.children) setUnchanged(null);
  useAnnouncement(unchanged === null ? props.children : null);
  return <Text aria-live="polite" {...props} />;
}
