import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type AccountEdit = Schemas['AccountEdit'];
export type AmountKind = Schemas['AmountKind'];
export type Category = Schemas['Category'];
export type DeadlineKind = Schemas['DeadlineKind'];
export type Document = Schemas['DocumentResponse'];
export type DocumentEdit = Schemas['DocumentEdit'];
export type EditableField = Schemas['EditableField'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type FailureCode = Schemas['FailureCode'];
export type GlossaryTerm = Schemas['GlossaryTermResponse'];
export type Guide = Schemas['GuideResponse'];
export type GuideTopic = Guide['topic'];
export type Installment = Schemas['InstallmentResponse'];
export type NextStep = Schemas['NextStepResponse'];
export type Page = Schemas['PageResponse'];
export type PixelBox = Schemas['PixelBox'];
export type ReminderLeadDays = Account['reminderLeadDays'];
export type ServiceDeskPhrase = Schemas['ServiceDeskPhrase'];
export type Session = Schemas['SessionResponse'];
export type SourceField = Schemas['SourceField'];
export type SourceRegion = Schemas['SourceRegion'];
