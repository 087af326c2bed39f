import { createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function requiredContext<Value>(provider: string) {
  const Context = createContext<Value | null>(null);
  const useValue = () => {
    const value = useContext(Context);
    if (value === null) throw new Error(`${provider} is missing above this component.`);
    return value;
  };
  return [Context, useValue] as const;
}
