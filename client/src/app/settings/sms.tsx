export { SmsSettingsScreen as default } from '../../screens/account/sms-settings-screen';
