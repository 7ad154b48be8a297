import Quote from 'lucide-react-native/icons/quote';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createSnippet } from '@/services/snippet';
import { Button, Icon, Sheet, SheetList, space, Tappable, Text } from '@/ui';

import { splitParagraphs } from '../../model/paragraphs';

const PREVIEW_LENGTH = 240;

interface Props {
  open: boolean;
  onClose: () => void;
  text: string;
  onChoose: (quote: string) => void;
}

function ParagraphList({ text, onChoose }: Pick<Props, 'text' | 'onChoose'>) {
  const { t } = useTranslation('conversation');
  return (
    <SheetList
      data={splitParagraphs(text)}
      keyExtractor={(_, index) => String(index)}
      pinned={<Button label={t('quote.whole')} onPress={() => onChoose(text.trim())} />}
      renderItem={({ item: paragraph }) => (
        <Tappable feedback="fill" onPress={() => onChoose(paragraph)} style={styles.paragraph}>
          <Icon icon={Quote} size={14} tone="subtle" />
          <Text variant="label" numberOfLines={3} style={styles.text}>
            {createSnippet(paragraph, PREVIEW_LENGTH) || paragraph}
          </Text>
        </Tappable>
      )}
    />
  );
}

export function QuotePicker({ open, onClose, text, onChoose }: Props) {
  const { t } = useTranslation('conversation');
  function handleChoose(quote: string) {
    onClose();
    onChoose(quote);
  }
  return (
    <Sheet tall open={open} onClose={onClose} title={t('quote.title')}>
      <ParagraphList text={text} onChoose={handleChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
