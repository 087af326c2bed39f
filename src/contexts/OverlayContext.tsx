import { useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { requiredContext } from './requiredContext';

interface Layers {
  top: string | undefined;
  update(change: (ids: string[]) => string[]): void;
}

const [LayersContext, useLayers] = requiredContext<Layers>('OverlayProvider');

/** Keeps a screen reader on the topmost sheet or dialog, which Android does not do by itself. */
export const OverlayProvider = ({ children }: { children: ReactNode }) => {
  const [ids, update] = useState<string[]>([]);
  const top = ids.at(-1);
  const layers = useMemo(() => ({ top, update }), [top]);
  return <LayersContext value={layers}>{children}</LayersContext>;
};

/** Holds the screens. Overlays are drawn here too, so they see only the contexts above it. */
export const OverlayHost = ({ children }: { children: ReactNode }) => (
  <Portal.Host>
    <View style={styles.app} aria-hidden={useLayers().top !== undefined} collapsable={false}>
      {children}
    </View>
  </Portal.Host>
);

/** Draws its children above the screens and the tab bar for as long as it is mounted. */
export const Overlay = ({ children }: { children: ReactNode }) => {
  const id = useId();
  const { top, update } = useLayers();

  useEffect(() => {
    update((ids) => [...ids, id]);
    return () => update((ids) => ids.filter((other) => other !== id));
  }, [id, update]);

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} aria-hidden={top !== id} collapsable={false}>
        {children}
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 } });
