import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Document, Installment } from '../../../api/types';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Typography } from '../../../components/Typography';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatFullDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatNumber';
import {
  getDisplayedInstallments,
  getInstallmentStatus,
  type InstallmentStatus,
  sumInstallments,
} from '../services/installmentPayments';
import { CONTROL_DIVIDER_INSET, useStyles } from '../styles/CheckRow.styles';
import { CheckRow } from './CheckRow';

interface InstallmentSectionProps {
  document: Document;
  today: CalendarDate;
  onPaidChange: (installmentId: string, paid: boolean) => void;
}

export function InstallmentSection({
  document,
  today,
  onPaidChange,
}: InstallmentSectionProps): ReactElement {
  const installments = getDisplayedInstallments(document);
  const nextInstallment = installments.find(({ paid }) => !paid);
  const paidYen = sumInstallments(installments.filter(({ paid }) => paid));

  return (
    <>
      <SectionHeader
        title="Instalments"
        detail={`${formatYen(paidYen)} of ${formatYen(sumInstallments(installments))} paid`}
      />
      <RowGroup dividerInset={CONTROL_DIVIDER_INSET}>
        {installments.map((installment, index) => {
          const isNext = installment === nextInstallment;
          return (
            <InstallmentRow
              key={installment.id}
              installment={installment}
              index={index}
              status={getInstallmentStatus(installment, isNext, today)}
              isNext={isNext}
              onPaidChange={paid => onPaidChange(installment.id, paid)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

interface InstallmentRowProps {
  installment: Installment;
  index: number;
  status: InstallmentStatus;
  isNext: boolean;
  onPaidChange: (paid: boolean) => void;
}

function InstallmentRow({
  installment,
  index,
  status,
  isNext,
  onPaidChange,
}: InstallmentRowProps): ReactElement {
  const styles = useStyles();
  const date = formatFullDate(installment.dueDate);
  const amount = formatYen(installment.amountYen);
  const caption = `Instalment ${index + 1} · ${status}`;
  const captionColor = isNext ? 'primaryText' : 'textMuted';
  const color = installment.paid ? 'textMuted' : 'text';
  const weight = isNext ? 'semibold' : 'regular';

  return (
    <CheckRow
      label={`${caption}, ${date}, ${amount}`}
      checked={installment.paid}
      onChange={onPaidChange}
      style={[styles.installment, isNext && styles.nextInstallment]}
    >
      <View style={styles.installmentTexts}>
        <View style={styles.installmentDate}>
          <Typography color={color} weight={weight}>
            {date}
          </Typography>
          <Typography
            variant="caption"
            color={status === 'Overdue' ? 'danger' : captionColor}
            weight={weight}
          >
            {caption}
          </Typography>
        </View>
        <Typography tabular color={color} weight={weight}>
          {amount}
        </Typography>
      </View>
    </CheckRow>
  );
}
