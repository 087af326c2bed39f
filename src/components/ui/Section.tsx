import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Stack from './Stack';
import Text from './Text';

interface SectionProps {
  title: string;
  aside?: string;
  children: ReactNode;
}

const Section = ({ title, aside, children }: SectionProps) => (
  <Stack gap="sm" style={styles.section}>
    <Stack spread gap="md">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="small" color="secondary">
          {aside}
        </Text>
      )}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({ section: { marginTop: space.xs } });

export default Section;
