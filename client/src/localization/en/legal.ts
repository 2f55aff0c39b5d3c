import type { legal as korean } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof korean> = {
  effectiveDate: 'Effective {{date}}',
  articleTitle: '{{number}}. {{title}}',
  operator: 'Operator and contact',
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
      role: {
        title: 'Our role',
        body: `We take reports of bulky waste and of household construction waste. The local government sets the fees and the collection schedule, and decides whether to accept a report.
For carry-out and for sales of goods and clothes we are a mail-order intermediary and not a party to the deal. A giveaway is between members. A donation receipt is issued in the name of the charity.
The disposal dictionary is general guidance. Where a local government's rules differ, its rules apply.`,
      },
      stickers: {
        title: 'Disposal stickers and refunds',
        body: `After payment you receive a reservation number that stands in for the disposal certificate. Write it clearly on each item, and put the items out on the date and at the place that you reported.
An order that is not paid within 30 minutes is deleted. You may cancel at any time before collection, for a full refund to the original payment method.
An item that differs from your report in kind or size may not be collected. You may then change the date or cancel.`,
      },
      carryOut: {
        title: 'Carry-out',
        body: `A quote covers carrying and does not include the disposal fee. A booking is confirmed when it is paid.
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
You must not ask for payment for a giveaway, post goods that may not legally be traded, file a false report, harass anyone, or use personal information from a deal for another purpose.
We may remove content or restrict an account that breaks these rules. You may appeal to customer support.`,
      },
      withdrawal: {
        title: 'Leaving',
        body: 'You may delete your account from Profile at any time. Open requests are then cancelled and refunded, and your personal information is erased as the privacy policy describes.',
      },
      liability: {
        title: 'Liability and disputes',
        body: `We compensate you for damage that we cause intentionally or by negligence. If a dispute arises from a deal that we arranged, we investigate it and take the steps needed to resolve it.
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
        body: `To sign you in: your mobile number, name or nickname, and record of consent.
To handle reports, giveaways, carry-out, sales and donations: your address and the point you pick on the map, request details, attached photos, chats and reviews.
For payments and payouts: payment and refund records, and your bank, account number and account holder if you add them. We never receive card details.
For a donation receipt, if you want one: your name and resident or foreigner registration number, as income tax law requires.
To review a partner: business details, the representative's name and birth date, an ID photo, and the consent form and result of the record check.
To prevent abuse: your IP address and a record of requests.`,
      },
      retention: {
        title: 'How long we keep it',
        body: `When you ask to delete your account, we hide your profile and posts at once and erase your personal information and files within 30 days.
Payment records (under the E-Commerce Act) and issued donation receipts (under the Income Tax Act) are kept for five years, apart from the account.
The dates, amounts, item categories, districts and ratings that the other party's records and the districts' accounts need are kept, without your name, contact, address, photos or text.
The record of a request for a code is deleted after a day.
A partner's ID photo and consent form are deleted 30 days after the decision.`,
      },
      disclosure: {
        title: 'Who receives it',
        body: `We disclose only what a deal that you requested needs. The recipient keeps it only until the deal and any legal duty to keep records have ended.
The local government and its collector: your address, contact and report, to collect the waste and process the report.
The partner who has your job: your name, address and contact for the visit, and your account for the payout. Until the job is theirs, partners see only your neighbourhood.
The neighbour whose pickup request you accept: your name and address, never your phone number.
The charity: what it needs to collect the goods and issue the receipt.`,
      },
      processors: {
        title: 'Processors',
        body: 'Specialist companies send our text messages and process payments. Their contracts forbid any other use of your information, and we supervise them. We collect nothing for advertising or behavioural analysis.',
      },
      permissions: {
        title: 'App permissions',
        body: 'The camera and your photos are used only to attach pictures, and notifications only to remind you of a put-out date. All are optional. Without them you can use everything except the features that need a photo.',
      },
      security: {
        title: 'Security',
        body: 'All traffic is encrypted, and registration and account numbers are stored encrypted. Location data is removed from a photo when it is uploaded. Only operators can open a partner’s documents, and each view is recorded.',
      },
      rights: {
        title: 'Your rights',
        body: 'From Profile or through customer support, you may at any time ask to see, correct or erase your personal information, or to stop its processing. You can download a copy in the app, and delete your account on our web page without the app. Children under 14 may not join.',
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
