import type { Href } from 'expo-router';
import type { ComponentProps } from 'react';

import { useDetailPath, useOpenDetail } from '@/hooks/use-panes';
import { Row } from '@/ui';

/** Opens the screen at `path`. On a tablet it is highlighted while that screen is in the detail pane. */
export function LinkRow({ path, ...props }: ComponentProps<typeof Row> & { path: Href & string }) {
  const openDetail = useOpenDetail();
  return (
    <Row
      {...props}
      chevron
      highlighted={useDetailPath()?.startsWith(path)}
      onPress={() => openDetail(path)}
    />
  );
}
