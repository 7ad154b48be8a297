import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, hairline, makeStyles, radius, Sheet, space, Tappable } from '@/ui';

const LARGEST = 320;
/** A strip that is thinner than this is cropped until it is opened. */
const MOST_OBLONG = 3;

interface Props {
  /** Its frame is drawn while this is looked up. */
  uri: string | undefined;
  name: string;
  /** Crops it to a square with sides of this length. */
  thumbnailSize?: number;
  onShare?: () => unknown;
  /** Drawn in its place if it turns out not to be a picture. */
  fallback: ReactNode;
}

/** A picture that opens larger. It is cached in memory only, so Delete all data leaves no copy. */
export function Picture({ uri, name, thumbnailSize, onShare, fallback }: Props) {
  const { t } = useTranslation(['transcript', 'common']);
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [broken, setBroken] = useState(false);
  const [open, setOpen] = useState(false);
  if (broken) return fallback;

  const shape = Math.min(MOST_OBLONG, Math.max(1 / MOST_OBLONG, aspectRatio));
  return (
    <>
      <Tappable
        aria-label={t('file.open', { name })}
        onPress={() => setOpen(true)}
        style={[
          styles.frame,
          thumbnailSize
            ? { width: thumbnailSize, height: thumbnailSize }
            : { aspectRatio: shape, width: LARGEST * Math.min(1, shape) },
        ]}
      >
        <Image
          source={uri}
          accessibilityLabel={name}
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
          onError={() => setBroken(true)}
          style={styles.image}
        />
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <View style={styles.viewer}>
          <Image
            source={uri}
            accessibilityLabel={name}
            cachePolicy="memory"
            contentFit="contain"
            style={[styles.frame, { aspectRatio }]}
          />
          {onShare && <Button icon={Share} label={t('common:share')} onPress={onShare} />}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  image: { flex: 1 },
  viewer: { gap: space.md, paddingHorizontal: space.lg },
}));
