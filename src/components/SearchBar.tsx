import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { defineStyles, radius, space } from '@/styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { t } from './strings';

interface Props {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  label?: string;
  placeholder?: string;
}

export function SearchBar({ value, onChange, onSubmit, label = t('search'), placeholder = label }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon glyph={Search} size={18} ink="muted" />
      <Input
        verbatim
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} ink="muted" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control + 2,
    backgroundColor: palette.fill,
  },
  input: { flex: 1, paddingHorizontal: space.sm },
}));
