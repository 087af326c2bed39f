import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Tone } from '../../styles/palettes';
import { size, space } from '../../styles/tokens';
import Button, { type Action } from './Button';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

export interface StateViewProps {
  icon: IconName | 'spinner';
  tone?: Tone;
  title: string;
  body?: string;
  action?: Action;
}

/** Every empty, loading, finished and failed state. */
const StateView = ({ icon, tone, title, body, action }: StateViewProps) => (
  <View aria-live="polite" style={styles.state}>
    {icon === 'spinner' ? (
      <ActivityIndicator size={size.avatar} aria-label={title} />
    ) : (
      <IconDisc icon={icon} tone={tone} width={64} />
    )}
    <Stack gap="xs" style={styles.words}>
      <Text variant="heading" role="heading" center>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="secondary" center>
          {body}
        </Text>
      )}
    </Stack>
    {action && <Button {...action} />}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  words: { alignSelf: 'stretch' },
});

export default StateView;
