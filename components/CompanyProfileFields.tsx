import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { CURRENCY_NAMES } from '@/constants/currencies';
import type { Form } from '@/hooks/useForm';
import type { CompanyProfileValues } from '@/models/companyProfile';

import { LogoField } from './LogoField';
import { SelectField } from './ui/SelectField';
import { TextField } from './ui/TextField';

interface CompanyProfileFieldsProps {
  form: Form<CompanyProfileValues>;
  currencyHint?: string;
}

/** Includes `currentCurrency`, which a phone's region can report without it being listed. */
function listCurrencyOptions(currentCurrency: string): { value: string; title: string }[] {
  return [...new Set([...Object.keys(CURRENCY_NAMES), currentCurrency])].map((code) => ({
    value: code,
    title: code in CURRENCY_NAMES ? `${code} – ${CURRENCY_NAMES[code]}` : code,
  }));
}

export function CompanyProfileFields({
  form,
  currencyHint,
}: CompanyProfileFieldsProps): ReactElement {
  const phoneRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Company name"
        kind="name"
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => phoneRef.current?.focus()}
        {...form.bindField('name')}
      />
      <LogoField form={form} />
      <TextField
        ref={phoneRef}
        label="Phone"
        kind="phone"
        placeholder="Optional"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...form.bindField('phone')}
      />
      <TextField
        ref={emailRef}
        label="E-mail"
        kind="email"
        placeholder="Optional"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => addressRef.current?.focus()}
        {...form.bindField('email')}
      />
      <TextField
        ref={addressRef}
        label="Company address"
        placeholder="Optional"
        autoComplete="street-address"
        multiline
        {...form.bindField('address')}
      />
      <SelectField
        label="Currency"
        hint={currencyHint}
        options={listCurrencyOptions(form.values.currency)}
        {...form.bindField('currency')}
      />
    </>
  );
}
