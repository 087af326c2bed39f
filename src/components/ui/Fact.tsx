import type { ReactNode } from 'react';
import Stack from './Stack';
import Text from './Text';

interface FactProps {
  label: string;
  value: string;
  mono?: boolean;
  trailing?: ReactNode;
}

const Fact = ({ label, value, mono, trailing }: FactProps) => (
  <Stack row>
    <Stack grow accessible>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="strong" mono={mono}>
        {value}
      </Text>
    </Stack>
    {trailing}
  </Stack>
);

export default Fact;
