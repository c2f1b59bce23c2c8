import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { openUpgrade } from '@/hooks/useProGate';
import { useSettings } from '@/hooks/useSettings';

export function ReadOnlyBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A restored archive can hold obstacles for a user who never had Pro.
  const status = useSettings(({ proPlan }) => (proPlan ? 'lapsed' : 'free'));
  return (
    <ActionBar>
      <View style={styles.backing}>
        <Banner
          isFixed
          icon="lock-closed"
          title={t('obstacles.readOnly.title')}
          message={t(`obstacles.readOnly.${status}.message`)}
          action={{ label: t(`obstacles.readOnly.${status}.action`), onPress: () => openUpgrade() }}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  // A banner is translucent, and the list scrolls under this one.
  backing: { borderRadius: radii.container, backgroundColor: palette.surfaceRaised },
}));
