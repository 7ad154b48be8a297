import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { Cluster } from '../layout/Cluster';
import { Text } from '../Text';
import { tintOf, type StatusTone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useColors } from '../theme/use-theme';
import type { Action } from '../action';

const ICONS = { muted: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  title: string;
  detail?: string;
  tone?: StatusTone;
  /** The remedies. */
  actions?: Action[];
  onDismiss?: () => unknown;
}

export function Banner({ title, detail, tone = 'danger', actions = [], onDismiss }: Props) {
  const { t } = useTranslation();
  const urgent = tone === 'danger' || tone === 'warning';

  useEffect(() => {
    if (urgent) AccessibilityInfo.announceForAccessibility(title);
  }, [urgent, title]);

  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tintOf(useColors(), tone) }]}
    >
      <View style={styles.body}>
        <Icon icon={ICONS[tone]} tone={tone} />
        <View style={styles.words}>
          <Text variant="label" tone={tone === 'muted' ? 'text' : tone} strong>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" tone={tone} numberOfLines={10} selectable>
              {detail}
            </Text>
          )}
          {actions.length > 0 && (
            <Cluster style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} compact {...action} />
              ))}
            </Cluster>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton icon={X} size={16} tone={tone} label={t('dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.md },
  body: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1, gap: 2 },
  actions: { marginBottom: -space.xs },
});
