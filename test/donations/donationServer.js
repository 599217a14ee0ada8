export const DONATION_FORM = {
  type: 'soul',
  name: 'שרה בת אברהם',
  amount: '36',
  receiptName: 'ישראל ישראלי',
  idNumber: '123456782',
  receiptEmail: 'donor@example.org',
};

/** Serves the donation endpoints. Tests change a donation through `setLatestState`. */
export function serveDonations(server) {
  const donations = [];
  const findDonation = (id) => donations.find((item) => item.state.id === id);

  server.on('GET /donations/{id}', ({params}) => findDonation(params.id).state);
  server.on('GET /donations/availability', () => ({is_enabled: true}));
  server.on('POST /donations', ({body}) => {
    if (!findDonation(body.id)) {
      const state = {id: body.id, status: 'pending', is_receipt_failed: false};
      donations.push({body, state});
    }
    return {
      ...findDonation(body.id).state,
      payment_url: `https://pay.example.org/${body.id}`,
    };
  });

  return {
    donations,
    setLatestState: (changes) => Object.assign(donations.at(-1).state, changes),
  };
}
