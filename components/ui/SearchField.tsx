import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './Icon';
import { layout } from './layout';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const QUERY_MAX_LENGTH = 200;

export function SearchField(props: TextFieldProps & { value: string; onChangeText: (text: string) => void }) {
  const clearButton = (
    <Touchable
      aria-label="Clear"
      feedback="fade"
      tabIndex={-1}
      onPress={() => props.onChangeText('')}
      style={layout.center}
    >
      <Icon shape={X} size={15} />
    </Touchable>
  );
  return (
    <TextField
      sunken
      enterKeyHint="search"
      maxLength={QUERY_MAX_LENGTH}
      placeholder={props.label}
      before={<Icon shape={Search} size={15} />}
      after={props.value !== '' && clearButton}
      {...props}
    />
  );
}
