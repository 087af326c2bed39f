import type { Problem } from '../../../core/errors';
import { describeProblem } from '../../../localization';
import { usePage } from '../context';
import Notice from './Notice';

const ProblemNotice = ({ problem }: { problem?: Problem | null }) => {
  const { t } = usePage();
  return problem && <Notice tone="error" icon="alert-circle" text={describeProblem(t, problem)} />;
};

export default ProblemNotice;
