export const listed = async (phone) => (await phone.call('listSchedules')).items;

/** Gives a function that makes a new customer with one schedule. Their `at` moves the clock and lets the workers run. */
export const scheduling = (bank) =>
  async function scheduled(date, repeat, { amount = 10_000, payee, ...fields } = {}) {
    const payer = await bank.customer(fields);
    const { id } = await payer.send(payee ?? (await bank.register()), amount, { schedule: { date, repeat } });
    async function at(time) {
      bank.setTime(time);
      await Promise.all([bank.runDue(), bank.runDue()]);
      await payer.unlock();
      return (await listed(payer))[0];
    }
    return { payer, id, at, balance: async () => (await payer.balances())[0][1] };
  };
