import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card, type GroupPosition } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { TouchTarget, type TouchTargetProps } from '../ui/TouchTarget';

export interface SettingsRowProps
  extends GroupPosition,
    Pick<TouchTargetProps, 'role' | 'aria-checked' | 'onPress'> {
  icon: IconName;
  color: ColorName;
  title: string;
  description?: string;
  accessory?: ReactNode;
}

/** The whole row is the control. A `danger` row has a title in that colour. */
export const SettingsRow = ({
  icon,
  color,
  title,
  description,
  accessory,
  isFirst,
  isLast,
  ...targetProps
}: SettingsRowProps) => (
  <Card isFirst={isFirst} isLast={isLast}>
    <TouchTarget style={styles.row} {...targetProps}>
      <IconTile name={icon} color={color} shape="small" />
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color === 'danger' ? color : 'text'}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </TouchTarget>
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
