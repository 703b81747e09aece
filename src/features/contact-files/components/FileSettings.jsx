import { isUnicodeEncoding } from '@lapel/functions/shared/contact-files/readText';
import { countOf } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { Button, Card, MenuRow } from '../../../components';
import ColumnMappingSheet from './ColumnMappingSheet';
import DateOrderQuestion from './DateOrderQuestion';
import EncodingRow from './EncodingRow';

function describeMapping({ columns, mapping }) {
  const fields = mapping.filter((_, index) => columns[index]?.samples.length > 0);
  const mappedCount = fields.filter(Boolean).length;
  return `Importing ${mappedCount} of ${countOf(fields.length, 'column')}`;
}

/** How a `useImportFile` file is read: its name, column mapping, encoding and date order. */
export default function FileSettings({ importFile, summary, fields }) {
  const { fileName, result, options, changeOptions, pickFile, isPicking } = importFile;
  const [isMappingOpen, setMappingOpen] = useState(false);
  const isEncodingUncertain = Boolean(options.encoding) || !isUnicodeEncoding(result.encoding);

  return (
    <>
      <Card divided>
        <MenuRow
          icon="document-text-outline"
          title={fileName}
          hint={summary}
          lines={2}
          trailing={
            <Button
              title="Change"
              label="Change file"
              kind="neutral"
              size="small"
              busy={isPicking}
              onPress={pickFile}
            />
          }
        />
        {result.columns && (
          <MenuRow
            icon="grid-outline"
            title="Columns"
            hint={describeMapping(result)}
            onPress={() => setMappingOpen(true)}
          />
        )}
        {isEncodingUncertain && (
          <EncodingRow
            value={options.encoding}
            onChange={(encoding) => changeOptions({ encoding })}
          />
        )}
      </Card>
      {result.dateAmbiguity && (
        <DateOrderQuestion
          ambiguity={result.dateAmbiguity}
          value={options.dateOrder}
          onChange={(dateOrder) => changeOptions({ dateOrder })}
        />
      )}
      {result.columns && (
        <ColumnMappingSheet
          visible={isMappingOpen}
          importFile={importFile}
          fields={fields}
          onClose={() => setMappingOpen(false)}
        />
      )}
    </>
  );
}
