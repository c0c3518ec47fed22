// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/auth/email/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Email Code
     * @description Sends a code that replaces any earlier one, whether or not the address has an account.
     */
    post: operations['request_email_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/email/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Email Code */
    post: operations['verify_email_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/apple': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In With Apple */
    post: operations['sign_in_with_apple'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refresh Session
     * @description Extends the session. Its earlier tokens stay valid until their own expiry.
     */
    post: operations['refresh_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign Out
     * @description Ends this session and clears the account's push token.
     */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Account */
    get: operations['get_account'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edit Account */
    patch: operations['edit_account'];
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Account
     * @description Deletes every row and stored page of the account, and ends all of its sessions.
     */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing/receipts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Submit Receipt
     * @description Verifies a new, renewed or restored purchase, and sets `premiumUntil` from it.
     */
    post: operations['submit_receipt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/documents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Documents
     * @description Returns all of the account's documents, newest first.
     */
    get: operations['list_documents'];
    put?: never;
    /**
     * Upload Document
     * @description Starts a scan of 1 to 5 pages. A repeated key returns its document, in whatever status.
     */
    post: operations['upload_document'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/uploads/{idempotencyKey}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Cancel Upload
     * @description Deletes the key's document unless it is ready, and refuses later uploads with the key.
     */
    delete: operations['cancel_upload'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/documents/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Document */
    get: operations['get_document'];
    put?: never;
    post?: never;
    /** Delete Document */
    delete: operations['delete_document'];
    options?: never;
    head?: never;
    /** Edit Document */
    patch: operations['edit_document'];
    trace?: never;
  };
  '/documents/{id}/pages/{index}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Page Image
     * @description Returns a redacted page of a ready document.
     */
    get: operations['get_page_image'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/guides': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Guides
     * @description List the guides with their bodies; with `q`, those that contain all its words.
     */
    get: operations['list_guides'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/guides/{slug}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Guide */
    get: operations['get_guide'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Health
     * @description Answers 200 while the database is reachable, and 503 otherwise.
     */
    get: operations['check_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * AccountEdit
     * @description Sets the fields that are present. Null clears `pushToken`.
     */
    AccountEdit: {
      /** Reminderleaddays */
      reminderLeadDays?: (1 | 3 | 7) | null;
      /** Notificationson */
      notificationsOn?: boolean | null;
      /** Pushtoken */
      pushToken?: string | null;
    };
    /** AccountResponse */
    AccountResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      plan: components['schemas']['Plan'];
      /** Premiumuntil */
      premiumUntil: string | null;
      subscription: components['schemas']['SubscriptionResponse'] | null;
      quota: components['schemas']['QuotaResponse'];
      /**
       * Reminderleaddays
       * @enum {integer}
       */
      reminderLeadDays: 1 | 3 | 7;
      /** Notificationson */
      notificationsOn: boolean;
      /** Haspushtoken */
      hasPushToken: boolean;
    };
    /**
     * AmountKind
     * @enum {string}
     */
    AmountKind: 'due' | 'direct_debit' | 'refund' | 'paid' | 'none';
    /** AppleSignInRequest */
    AppleSignInRequest: {
      /** Identitytoken */
      identityToken: string;
      /**
       * Nonce
       * @description The raw nonce. The token holds its SHA-256 in hexadecimal.
       */
      nonce: string;
    };
    /** Body_upload_document */
    Body_upload_document: {
      /** Pages */
      pages: string[];
    };
    /**
     * Category
     * @enum {string}
     */
    Category:
      | 'tax'
      | 'health_insurance'
      | 'pension'
      | 'residence'
      | 'city_hall'
      | 'utility'
      | 'housing'
      | 'bank'
      | 'other';
    /**
     * DeadlineKind
     * @enum {string}
     */
    DeadlineKind: 'pay' | 'reply' | 'submit' | 'visit' | 'none';
    /**
     * DocumentEdit
     * @description Sets the fields that are present. Null clears `deadline`, `amountYen` and `note`.
     */
    DocumentEdit: {
      /** Titleen */
      titleEn?: string | null;
      /** Deadline */
      deadline?: string | null;
      deadlineKind?: components['schemas']['DeadlineKind'] | null;
      /** Amountyen */
      amountYen?: number | null;
      amountKind?: components['schemas']['AmountKind'] | null;
      /** Note */
      note?: string | null;
      /** Done */
      done?: boolean | null;
      /** Reminderson */
      remindersOn?: boolean | null;
      /** Isverified */
      isVerified?: boolean | null;
      /** Ispastdueconfirmed */
      isPastDueConfirmed?: boolean | null;
      /** Issuspectedscam */
      isSuspectedScam?: boolean | null;
      /** Nextsteps */
      nextSteps?: components['schemas']['StepEdit'][] | null;
      /** Installments */
      installments?: components['schemas']['InstallmentEdit'][] | null;
    };
    /**
     * DocumentResponse
     * @description A scanned letter. Texts and lists are empty until `status` is `ready`.
     */
    DocumentResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['DocumentStatus'];
      failureReason: components['schemas']['FailureReason'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Documenttype */
      documentType: string;
      category: components['schemas']['Category'];
      /** Titleen */
      titleEn: string;
      /** Issuerja */
      issuerJa: string;
      /** Issueren */
      issuerEn: string;
      /** Summaryen */
      summaryEn: string;
      /** Deadline */
      deadline: string | null;
      deadlineKind: components['schemas']['DeadlineKind'];
      /** Amountyen */
      amountYen: number | null;
      amountKind: components['schemas']['AmountKind'];
      /** Transferdate */
      transferDate: string | null;
      /** Confidence */
      confidence: number;
      /**
       * Isverified
       * @description The user has confirmed the date and amount.
       */
      isVerified: boolean;
      /**
       * Ispastdueconfirmed
       * @description The user has answered "Already paid?".
       */
      isPastDueConfirmed: boolean;
      /** Isinformationonly */
      isInformationOnly: boolean;
      /** Issuspectedscam */
      isSuspectedScam: boolean;
      /** Scamindicators */
      scamIndicators: string[];
      /** Isurgent */
      isUrgent: boolean;
      /** Useredited */
      userEdited: boolean;
      /** Editedfields */
      editedFields: components['schemas']['EditableField'][];
      /** Done */
      done: boolean;
      /** Doneat */
      doneAt: string | null;
      /** Note */
      note: string | null;
      /** Reminderson */
      remindersOn: boolean;
      /** Guideids */
      guideIds: string[];
      serviceDeskPhrase: components['schemas']['ServiceDeskPhrase'] | null;
      /** Sourceregions */
      sourceRegions: components['schemas']['SourceRegion'][];
      /** Installments */
      installments: components['schemas']['InstallmentResponse'][];
      /** Nextsteps */
      nextSteps: components['schemas']['NextStepResponse'][];
      /** Glossary */
      glossary: components['schemas']['GlossaryTermResponse'][];
      /** Pages */
      pages: components['schemas']['PageResponse'][];
      /** Reminders */
      reminders: components['schemas']['ReminderResponse'][];
    };
    /**
     * DocumentStatus
     * @enum {string}
     */
    DocumentStatus: 'processing' | 'ready' | 'failed';
    /**
     * EditableField
     * @enum {string}
     */
    EditableField:
      | 'titleEn'
      | 'deadline'
      | 'deadlineKind'
      | 'amountYen'
      | 'amountKind'
      | 'note'
      | 'isSuspectedScam';
    /** EmailCodeRequest */
    EmailCodeRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** EmailVerifyRequest */
    EmailVerifyRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
    };
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'validation_failed'
      | 'unauthorized'
      | 'account_deleted'
      | 'not_found'
      | 'method_not_allowed'
      | 'rate_limited'
      | 'code_incorrect'
      | 'code_expired'
      | 'apple_token_invalid'
      | 'mail_unavailable'
      | 'service_unavailable'
      | 'quota_exceeded'
      | 'too_many_pages'
      | 'page_too_large'
      | 'body_too_large'
      | 'not_an_image'
      | 'page_too_small'
      | 'upload_canceled'
      | 'scan_already_finished'
      | 'receipt_invalid'
      | 'receipt_in_use'
      | 'internal_error';
    /** ErrorResponse */
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
      /** Pageindex */
      pageIndex: number | null;
      /** Attemptsleft */
      attemptsLeft: number | null;
      /** Retryafterseconds */
      retryAfterSeconds: number | null;
    };
    /**
     * FailureCode
     * @enum {string}
     */
    FailureCode:
      | 'not_an_image'
      | 'page_too_small'
      | 'page_blurry'
      | 'no_text'
      | 'extraction_failed';
    /** FailureReason */
    FailureReason: {
      /**
       * Code
       * @description `quota_exceeded`: a parallel scan took the month's last free scan.
       */
      code: components['schemas']['FailureCode'] | 'quota_exceeded';
      /** Pageindex */
      pageIndex: number | null;
    };
    /** GlossaryTermResponse */
    GlossaryTermResponse: {
      /** Termja */
      termJa: string;
      /**
       * Reading
       * @description Kana and romaji, such as `のうきげん · nōkigen`.
       */
      reading: string;
      /** Meaningen */
      meaningEn: string;
      /** Contexten */
      contextEn: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /** GuideResponse */
    GuideResponse: {
      /**
       * Id
       * @description Equal to `slug`.
       */
      id: string;
      /** Slug */
      slug: string;
      /** Title */
      title: string;
      topic: components['schemas']['GuideTopic'];
      /** Summary */
      summary: string;
      /**
       * Keywords
       * @description Search terms in English, Japanese and romaji.
       */
      keywords: string[];
      /** Bodymarkdown */
      bodyMarkdown: string;
      /** Sourcename */
      sourceName: string;
      /** Sourceurl */
      sourceUrl: string;
      /**
       * Sourcedate
       * @description The date that the source gives for itself.
       */
      sourceDate: string | null;
      /**
       * Lastcheckedat
       * Format: date
       * @description The day the guide was compared with its source.
       */
      lastCheckedAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * GuideTopic
     * @enum {string}
     */
    GuideTopic:
      | 'residence_card'
      | 'my_number'
      | 'health_insurance'
      | 'pension'
      | 'tax'
      | 'moving'
      | 'other';
    /** HealthResponse */
    HealthResponse: {
      /**
       * Status
       * @default ok
       * @constant
       */
      status: 'ok';
    };
    /** InstallmentEdit */
    InstallmentEdit: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Paid */
      paid?: boolean | null;
      /** Duedate */
      dueDate?: string | null;
      /** Amountyen */
      amountYen?: number | null;
    };
    /** InstallmentResponse */
    InstallmentResponse: {
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Amountyen */
      amountYen: number;
      /**
       * Paid
       * @default false
       */
      paid: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /** NextStepResponse */
    NextStepResponse: {
      /** Text */
      text: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Order */
      order: number;
      /** Checked */
      checked: boolean;
    };
    /** PageResponse */
    PageResponse: {
      /**
       * Id
       * Format: uuid
       * @description Changes whenever the image does, so it is a safe cache key.
       */
      id: string;
      /** Index */
      index: number;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Bytes */
      bytes: number;
    };
    /**
     * PageSize
     * @enum {string}
     */
    PageSize: 'full' | 'thumbnail';
    /**
     * PixelBox
     * @description A rectangle on the stored page, in pixels from its top left corner.
     */
    PixelBox: {
      /** X */
      x: number;
      /** Y */
      y: number;
      /** Width */
      width: number;
      /** Height */
      height: number;
    };
    /**
     * Plan
     * @enum {string}
     */
    Plan: 'free' | 'premium';
    /** QuotaResponse */
    QuotaResponse: {
      /**
       * Month
       * @description YYYY-MM in Japan time.
       */
      month: string;
      /** Used */
      used: number;
      /** Limit */
      limit: number;
      /**
       * Resetson
       * Format: date
       */
      resetsOn: string;
    };
    /** ReceiptRequest */
    ReceiptRequest: {
      /** Receipt */
      receipt: string;
    };
    /** ReminderResponse */
    ReminderResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Fireat
       * Format: date-time
       */
      fireAt: string;
      state: components['schemas']['ReminderState'];
    };
    /**
     * ReminderState
     * @enum {string}
     */
    ReminderState: 'scheduled' | 'sent' | 'cancelled';
    /** ServiceDeskPhrase */
    ServiceDeskPhrase: {
      /** Japanese */
      japanese: string;
      /** Romaji */
      romaji: string;
      /** English */
      english: string;
    };
    /** SessionResponse */
    SessionResponse: {
      /** Token */
      token: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
      account: components['schemas']['AccountResponse'];
    };
    /**
     * SourceField
     * @enum {string}
     */
    SourceField: 'deadline' | 'amountYen' | 'transferDate';
    /**
     * SourceRegion
     * @description Where an extracted date or amount is printed.
     */
    SourceRegion: {
      field: components['schemas']['SourceField'];
      /**
       * Installmentindex
       * @description The installment that the value belongs to; null without installments.
       */
      installmentIndex: number | null;
      /** Pageindex */
      pageIndex: number;
      box: components['schemas']['PixelBox'];
      labelBox: components['schemas']['PixelBox'] | null;
      /** Printedtext */
      printedText: string;
    };
    /** StepEdit */
    StepEdit: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Checked */
      checked: boolean;
    };
    /** SubscriptionResponse */
    SubscriptionResponse: {
      /**
       * Planid
       * @enum {string}
       */
      planId: 'monthly' | 'yearly';
      /** Willrenew */
      willRenew: boolean;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  request_email_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailCodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verify_email_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailVerifyRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_in_with_apple: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AppleSignInRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  refresh_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  edit_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountEdit'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  submit_receipt: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReceiptRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_documents: {
    parameters: {
      query?: never;
      header?: {
        'If-None-Match'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DocumentResponse'][];
        };
      };
      /** @description The list matches If-None-Match. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  upload_document: {
    parameters: {
      query?: never;
      header: {
        'Idempotency-Key': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_upload_document'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DocumentResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancel_upload: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        idempotencyKey: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_document: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DocumentResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_document: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  edit_document: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DocumentEdit'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DocumentResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_page_image: {
    parameters: {
      query?: {
        size?: components['schemas']['PageSize'];
      };
      header?: never;
      path: {
        id: string;
        index: number;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': unknown;
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_guides: {
    parameters: {
      query?: {
        q?: string;
      };
      header?: {
        'if-none-match'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['GuideResponse'][];
        };
      };
      /** @description `If-None-Match` holds the current ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_guide: {
    parameters: {
      query?: never;
      header?: {
        'if-none-match'?: string | null;
      };
      path: {
        slug: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['GuideResponse'];
        };
      };
      /** @description `If-None-Match` holds the current ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Not Found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  check_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthResponse'];
        };
      };
      /** @description An error. */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
