import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfSight } from '@/components/placement';

interface Props {
  sections: { key: string; content: ReactNode }[];
  current: string;
}

/** Shows one section. Those opened before stay laid out behind it, and so keep their place. */
export function SectionStack({ sections, current }: Props) {
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return (
    <View style={styles.fill}>
      {sections
        .filter(({ key }) => opened.includes(key))
        .map(({ key, content }) => (
          <View
            key={key}
            aria-hidden={key !== current}
            collapsable={false}
            style={[StyleSheet.absoluteFill, key !== current && styles.hidden]}
          >
            {content}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: outOfSight });
