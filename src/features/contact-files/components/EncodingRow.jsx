import { MenuRow, useDialogs } from '../../../components';

const ENCODINGS = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'macintosh', label: 'Western European (Mac)' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'gb18030', label: 'Chinese, simplified' },
  { value: 'big5', label: 'Chinese, traditional' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'euc-kr', label: 'Korean' },
  { value: 'utf-8', label: 'Unicode' },
];

/** Lets the user correct the estimated code page of a file that isn't Unicode. */
export default function EncodingRow({ value, onChange }) {
  const { choose } = useDialogs();
  const selectedOption = ENCODINGS.find((option) => option.value === value);

  async function chooseEncoding() {
    const encoding = await choose({ title: 'Alphabet', options: ENCODINGS, value });
    if (encoding) onChange(encoding);
  }

  return (
    <MenuRow
      icon="language-outline"
      title="Alphabet"
      hint={
        selectedOption?.label ??
        "The file doesn't say which it uses. Choose one if names look wrong."
      }
      onPress={chooseEncoding}
    />
  );
}
