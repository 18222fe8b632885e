import { useTranslation } from '@bank/client/i18n';
import { useQueryForm } from '@bank/client/invoiceQueries';
import type { InvoiceDetail } from '@bank/contract';
import { Smartphone } from 'lucide-react';
import { Button, DisabledReason } from '../../ui/Button';
import { PillGroup } from '../../ui/Choices';
import { FormDialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Feedback';
import { GroupField, SelectField, TextAreaField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { Inline, Stack } from '../../ui/Layout';

interface QueryDialogProps {
  invoice: InvoiceDetail;
  lineIndex: number | null;
  onClose: () => void;
}

export function QueryDialog({ invoice, lineIndex, onClose }: QueryDialogProps) {
  const { t } = useTranslation();
  const form = useQueryForm({ invoice, initialLineIndex: lineIndex, onSent: onClose });
  const { values, updateValues } = form;
  return (
    <FormDialog
      title={t('queries.form.title', { number: invoice.number })}
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
      <Form onSubmit={form.sendQuery}>
        <Stack>
          <Stack gap={8}>
            <GroupField label={t('queries.form.reason')} error={form.reasonError}>
              <PillGroup
                label={t('queries.form.reason')}
                options={form.reasonOptions}
                value={values.reason}
                onChange={(reason) => updateValues({ reason })}
              />
            </GroupField>
            <SelectField
              label={t('queries.form.line')}
              options={form.lineOptions.map(({ value, label }) => ({ value: String(value ?? ''), label }))}
              value={String(values.lineIndex ?? '')}
              onChange={(value) => updateValues({ lineIndex: value === '' ? null : Number(value) })}
            />
            <TextAreaField
              label={t('queries.form.message')}
              rowCount={5}
              value={values.message}
              hint={t('queries.form.explanation')}
              counter={form.counter}
              error={form.messageError}
              onChange={(message) => updateValues({ message })}
            />
          </Stack>
          {form.conflict && invoice.reservedByPaymentId && (
            <Notice tone="danger" icon={Smartphone}>
              {form.conflict.message} {t('desktop.phoneOnly.cancel')}
            </Notice>
          )}
          <Inline justify="end">
            <DisabledReason reason={form.blockReason} />
            <Button type="submit" variant="primary" isPending={form.isSending} isDisabled={form.blockReason !== null}>
              {t('queries.form.send')}
            </Button>
          </Inline>
        </Stack>
      </Form>
    </FormDialog>
  );
}
