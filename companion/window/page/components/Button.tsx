import type { ComponentProps } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  kind?: 'main' | 'outlined' | 'plain' | 'danger';
}

const Button = ({ kind = 'main', ...rest }: ButtonProps) => (
  <button type="button" className="button strong" data-kind={kind} {...rest} />
);

export default Button;
