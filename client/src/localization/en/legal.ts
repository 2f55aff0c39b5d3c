import type { legal as korean } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof korean> = {
  effectiveDate: 'Effective {{date}}',
  articleTitle: '{{number}}. {{title}}',
  operator: 'Operator and contact',
  change: {
    title: 'Our terms and privacy policy are changing',
    summary:
      'To follow the law, they add prohibited content, dispute deadlines, processors and retention periods. If you don’t agree, you can delete your account.',
    acknowledge: 'Got it',
  },
  processorList: {
    title: 'Our processors',
    hostingProvider: 'Servers and storage',
    smsProvider: 'Text messages',
    paymentProvider: 'Payments and refunds',
  },
  consents: {
    isAtLeast14: {
      label: 'I am 14 or older (required)',
      description: 'Under 19, you need a legal guardian’s consent to pay or sell.',
    },
    hasAcceptedTerms: {
      label: 'Terms of service (required)',
      description: 'They cover refunds, prohibited content and disputes.',
    },
    hasAcceptedDataUse: {
      label: 'Collection and use of my information (required)',
      description:
        'We use your mobile number, name, address, photos and activity to sign you in and handle your requests. Except for records that the law requires, we erase them within 30 days of your leaving. You may refuse, but then cannot join.',
    },
    hasAcceptedDisclosure: {
      label: 'Sharing with third parties (required)',
      description:
        'For a pickup or deal that you request, the local government, partner, neighbour or charity gets what it needs of your name, address, contact and bank account, until the deal and any legal retention end. You may refuse, but then cannot join.',
    },
  },
  terms: {
    title: 'Terms of service',
    summary:
      'You get a full refund before collection. Carry-out and sales are deals with partners, which Holgabun arranges.',
    articles: {
      purpose: {
        title: 'Purpose',
        body: 'These terms set the conditions for using Holgabun, and the rights and duties of its members and of the company named at the end of this document ("we").',
      },
      membership: {
        title: 'Your account',
        body: `You may join if you are 14 or older, verify your own mobile number and accept these terms.
Do not give your verification code to anyone. Tell us at once if someone else is using your account.`,
      },
      minors: {
        title: 'Contracts by minors',
        body: `If you are under 19 and pay or sell without the consent of your legal guardian, you or your guardian may cancel the contract.
Ask for this in the app or through customer support.`,
      },
      role: {
        title: 'Our role',
        body: `We take reports of bulky waste and of household construction waste. The local government sets the fees and the collection schedule, and decides whether to accept a report.
For carry-out and for sales of goods and clothes we are a mail-order intermediary and not a party to the deal. A giveaway is between members. A donation receipt is issued in the name of the charity.
The disposal dictionary is general guidance. Where a local government's rules differ, its rules apply.`,
      },
      stickers: {
        title: 'Disposal stickers and refunds',
        body: `After payment you receive a reservation number that stands in for the disposal certificate. Write it clearly on each item, and put the items out on the date and at the place that you reported.
An order that is not paid within 30 minutes is deleted. You may change or cancel items at any time before collection. The fee of a cancelled item is refunded in full to the original payment method.
An item that differs from your report in kind or size may not be collected. You may then change the items or the date, or cancel.`,
      },
      carryOut: {
        title: 'Carry-out',
        body: `A quote covers carrying and does not include the disposal fee. A booking is confirmed when it is paid. An extra charge applies only if you pay it in the app.
You are refunded in full if you cancel before the partner starts, or if the partner cancels or does not come. A job is confirmed unless you dispute it within 72 hours of the completion photo.
Once for each job, within 7 days of completion, you may send a photo of a lower quote for the same work. If we approve the claim, we refund the difference.`,
      },
      sales: {
        title: 'Sales and donations',
        body: `Bidding on goods lasts 48 hours, and you may accept a bid until 72 hours after it closes. A lower price on site needs your approval.
The payout for clothes is the measured weight times the rate at the time of booking, rounded down to the won. The partner transfers a payout directly to your account.
The charity inspects donated goods and sets their value. You may cancel a sale or a donation until collection.`,
      },
      conduct: {
        title: 'Content and conduct',
        body: `You keep the rights to what you post. We use it only to provide the service.
Posts, photos, chats and reviews must not contain sexual or violent material, hate or discrimination, abuse or threats, advertising, another person's personal information, or anything defamatory or in breach of copyright.
You must not give away or sell alcohol, tobacco, medicines, narcotics, weapons, live animals, counterfeit or stolen goods, or anything else that may not legally be traded.
You must not ask for payment for a giveaway, file a false report or review, harass or impersonate anyone, or use personal information from a deal for another purpose.
You can report a post, a message, a review or a user, and block a user. We refuse a post that contains a prohibited term, and may remove content that breaks these rules.`,
      },
      sanctions: {
        title: 'Restrictions',
        body: `We may warn or suspend a member who breaks these terms, and will give the reason. You may appeal to customer support. While suspended you can still buy stickers, receive refunds and payouts, contact support and delete your account.
There are limits on how many posts and requests one account can make in a day or have open at once.`,
      },
      withdrawal: {
        title: 'Leaving',
        body: 'You may delete your account from Profile at any time. Open requests, except a job that has started, are then cancelled and refunded, and your personal information is erased as the privacy policy describes. Money owed to you or by you remains owed.',
      },
      liability: {
        title: 'Liability and disputes',
        body: `We compensate you for damage that we cause intentionally or by negligence.
You can raise a complaint or a dispute under Help in the app, or with customer support. We investigate it, tell you our progress within 3 business days, and give you our findings or a proposed resolution within 10 business days.
You may apply to the Korea Consumer Agency for redress. The law of the Republic of Korea governs these terms, and the Civil Procedure Act determines the court.`,
      },
      changes: {
        title: 'Changes',
        body: 'We announce a change and its reason at least 7 days before it takes effect, or 30 days if it is to your disadvantage. If you do not agree, you may delete your account.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'We take only what the service needs. We never collect your phone’s location, and we erase your data within 30 days of your leaving.',
    articles: {
      collection: {
        title: 'What we process, and why',
        body: `To sign you in: your mobile number and the one before it, name or nickname, language, last days of use and of verification, and record of consents.
To handle reports, giveaways, carry-out, sales and donations: your address and the point you pick on the map, request details and disposal plans, attached photos, chats and reviews, and a construction waste hauler's vehicle number.
To notify and support you: your inbox, SMS settings and the texts we sent, keyword alerts with their neighbourhood, and your inquiries and reports.
For payments and payouts: payment, refund and settlement records, and your bank, account number and account holder if you add them. We never receive card details.
For a donation receipt, if you want one: your name and resident or foreigner registration number.
To review a partner: business details and contacts, the representative's name and birth date, an ID photo, and the consent form and result of the record check.
To prevent abuse: your IP address, a record of requests, and blocks, warnings and suspensions.
We do not collect your phone's location, or anything for advertising or behavioural analysis.`,
      },
      legalBases: {
        title: 'Legal bases',
        body: `Accounts, requests, payments, notifications and support: your consent and our contract with you (Personal Information Protection Act, "PIPA", Article 15(1)1 and 4).
Keeping transaction and access records: a legal duty (PIPA Articles 15(1)2 and 29, E-Commerce Act Article 6).
Preventing abuse: our legitimate interest (PIPA Article 15(1)6).
Disclosure to third parties: your consent (PIPA Article 17(1)1).
A registration number: Income Tax Act Article 160-3 and its decree, on donation receipts (PIPA Article 24-2).
The result of a partner's record check: the partner's separate consent (PIPA Article 23(1)1).`,
      },
      retention: {
        title: 'How long we keep it',
        body: `When you ask to delete your account, we hide your profile and posts at once and erase your personal information and files within 30 days. We do the same with an account that has lost its mobile number and is unused for a year. If you sign up with the same number before the erasure, a suspension and other members' blocks apply to the new account too.
Under the E-Commerce Act we keep records of contracts, cancellations and payments for five years, and records of disputes for three. Under the Income Tax Act we keep issued donation receipts for five years. After you leave, they are kept apart from the account.
A former member's contract records hold only dates, amounts, item categories, districts, outcomes and ratings, and no name, contact, address, photos or text. In that form, those that the other party's records and the districts' accounts need may remain longer. The text of a dispute or an inquiry is kept encrypted for three years after it ends, without photos, and only our support staff can read it.
If money is still owed to you or by you, we keep the name, contact and bank account that the payment needs, encrypted, until it is settled. The payee's details on a partner's settlement are kept for five years.
We keep the record of a request for a code for a day, the texts we sent for 90 days, and the log of our operators' access to personal information for two years. A partner's ID photo and consent form are deleted 30 days after the decision.
A photo that is taken out of a post or request cannot be opened from then on, and is deleted once its upload is 7 days old. A reported photo is kept until the report is decided.`,
      },
      destruction: {
        title: 'How we destroy it',
        body: `A regular automatic job destroys information whose retention has ended. Database values are deleted or erased so that they identify nobody, and photo and document files are deleted from storage.
A copy in a backup is deleted when that backup expires. Printouts are shredded.`,
      },
      disclosure: {
        title: 'Who receives it',
        body: `We disclose only what a deal that you requested needs. The recipient keeps it only until the deal and any legal duty to keep records have ended.
The local government: your name, address, contact and report, to process the report. Its collection crew sees no name or contact.
The partner who has your job: your name, address and contact for the visit, and your account for the payout. Until the job is theirs, partners see your neighbourhood and not your address.
The neighbour whose pickup request you accept: your name and address, never your phone number.
The charity: your name, address and contact for the pickup, and your registration number for the receipt.
As the E-Commerce Act requires, customers see a partner's business details and business contacts before a deal.
Anyone who knows a reservation number can see its items, put-out date and status on the certificate page. It shows no name, contact or street address.`,
      },
      processors: {
        title: 'Processors',
        body: `The companies named at the end of this document host our servers and data, send our text messages, and process payments and refunds. Their contracts forbid any other use of your information, and we supervise them.
The SMS company receives your mobile number and the text. The payment company receives your name and the details of the payment.`,
      },
      permissions: {
        title: 'App permissions',
        body: `The camera is used only to photograph items, and notifications only to remind you of a put-out date. Both are optional, and the app works without them.
We do not ask for access to your photo library, and receive only the photos that you pick.`,
      },
      security: {
        title: 'Security',
        body: `All traffic is encrypted, and registration numbers, account numbers and partners' documents are stored encrypted. Location data is removed from a photo when it is uploaded.
Operators see only what their role and districts need, and each time they read personal information it is logged.
We ask for a further check when you sign in to an account that was unused for 30 days or whose number was last verified 90 days ago, and when you change your payout account.`,
      },
      rights: {
        title: 'Your rights',
        body: 'From Profile or through customer support, you may at any time ask to see, correct or erase your personal information, to stop its processing, or to withdraw your consent. You can download a copy in the app, and delete your account on our web page without the app. Children under 14 may not join.',
      },
      contact: {
        title: 'Privacy officer and remedies',
        body: `The company's representative is its privacy officer, and can be reached at the contact below.
You may also ask the Personal Information Infringement Report Center (118) or the Personal Information Dispute Mediation Committee (1833-6972) for help.
We announce a change to this policy at least 7 days before it takes effect.`,
      },
    },
  },
};
