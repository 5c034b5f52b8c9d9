/* eslint-env jest */
function check(serverAddress) {
  const complain = jest.spyOn(console, 'error').mockImplementation();
  const exit = jest.spyOn(process, 'exit').mockImplementation();
  jest.isolateModules(() => {
    jest.doMock('../app.json', () => ({serverAddress}));
    require('./requireHttps');
  });
  return {complain, exit};
}

afterEach(() => jest.restoreAllMocks());

test.each(['https://walk.example.jp', 'https://walk.example.jp:8443/'])(
  'a release build takes %s',
  address => {
    expect(check(address).exit).not.toHaveBeenCalled();
  },
);

test.each(['http://localhost:3000', 'walk.example.jp', 'https://', ''])(
  'a release build stops at "%s" and names the setting',
  address => {
    const {complain, exit} = check(address);
    expect(exit).toHaveBeenCalledWith(1);
    expect(complain).toHaveBeenCalledWith(
      expect.stringContaining('serverAddress in app/app.json'),
    );
  },
);
