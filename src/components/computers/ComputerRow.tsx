import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Computer } from '../../types/records';
import Row from '../ui/Row';
import ComputerDisc from './ComputerDisc';

interface ComputerRowProps {
  computer: Pick<Computer, 'id' | 'name' | 'os'>;
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

const ComputerRow = ({ computer: { id, name, os }, ...row }: ComputerRowProps) => {
  const navigation = useNavigation();
  return (
    <Row
      {...row}
      title={name}
      leading={<ComputerDisc os={os} />}
      onPress={() => navigation.navigate('Computer', { id })}
    />
  );
};

export default ComputerRow;
