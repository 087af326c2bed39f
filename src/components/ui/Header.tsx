import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import { size, space } from '../../styles/tokens';
import IconButton from './IconButton';
import Text from './Text';

export interface HeaderProps {
  title: string;
  /** A tab has a larger title and no way back. */
  tab?: boolean;
  leading?: ReactNode;
  action?: ReactNode;
}

const Header = ({ title, tab, leading, action }: HeaderProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, tab && styles.tab]}>
      {tab ? (
        leading
      ) : (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Text variant={tab ? 'title' : 'heading'} role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.header,
    paddingLeft: space.xs,
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  tab: { paddingLeft: space.lg },
  title: { flex: 1 },
}));

export default Header;
