import KeyIcon from '@mui/icons-material/Key';
import {ListItemIcon, MenuItem, Typography} from '@mui/material';
import type {ReactNode} from 'react';
import {
  AppBar,
  Layout,
  Logout,
  useGetIdentity,
  UserMenu,
  useUserMenu,
} from 'react-admin';
import {Link} from 'react-router-dom';
import {texts} from '../locales';
import {ConsoleMenu} from './ConsoleMenu';

function PasswordMenuItem() {
  return (
    <MenuItem component={Link} to="/password" onClick={useUserMenu()?.onClose}>
      <ListItemIcon>
        <KeyIcon fontSize="small" />
      </ListItemIcon>
      {texts().account.changePassword}
    </MenuItem>
  );
}

function ConsoleAppBar() {
  const {identity} = useGetIdentity();
  return (
    <AppBar
      alwaysOn
      userMenu={
        <UserMenu label={identity?.fullName}>
          <PasswordMenuItem />
          <Logout />
        </UserMenu>
      }>
      <Typography noWrap flex={1} fontWeight={700}>
        {texts().common.consoleName}
      </Typography>
    </AppBar>
  );
}

export function ConsoleLayout({children}: {children: ReactNode}) {
  return (
    <Layout appBarAlwaysOn appBar={ConsoleAppBar} menu={ConsoleMenu}>
      {children}
    </Layout>
  );
}
