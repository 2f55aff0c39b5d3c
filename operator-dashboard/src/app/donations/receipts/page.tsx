export { ReceiptRegisterScreen as default } from '../../../screens/donations/receipt-register-screen';
