export type OpenBill = (billId: string, dueDate: string) => void;
