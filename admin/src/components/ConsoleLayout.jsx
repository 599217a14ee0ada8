import CloudUploadIcon from '@mui/icons-material/CloudUploadOutlined';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import {Box, Button, Divider, Typography} from '@mui/material';
import {
  AppBar,
  Layout,
  Menu,
  TitlePortal,
  useGetIdentity,
  useLogout,
} from 'react-admin';

const menuDivider = <Divider aria-hidden sx={{mx: 2, my: 1}} />;

function ConsoleMenu() {
  return (
    <Menu>
      <Menu.DashboardItem leftIcon={<HomeIcon />} />
      {menuDivider}
      <Menu.Item
        to="/upload"
        primaryText="העלאת קבצים"
        leftIcon={<CloudUploadIcon />}
      />
      <Menu.ResourceItem name="lessons" />
      <Menu.ResourceItem name="books" />
      <Menu.ResourceItem name="schedules" />
      <Menu.ResourceItem name="achievements" />
      {menuDivider}
      <Menu.ResourceItem name="dedications" />
      <Menu.ResourceItem name="classes" />
      <Menu.ResourceItem name="memberships" />
      <Menu.ResourceItem name="join-requests" />
      <Menu.ResourceItem name="group-links" />
      {menuDivider}
      <Menu.ResourceItem name="audit-entries" />
    </Menu>
  );
}

function SignOut() {
  const {identity} = useGetIdentity();
  const logout = useLogout();

  return (
    <>
      <Typography variant="body2" noWrap sx={{mx: 2}}>
        {identity?.fullName}
      </Typography>
      <Button color="inherit" onClick={() => logout()}>
        יציאה
      </Button>
    </>
  );
}

function ConsoleAppBar() {
  return (
    <AppBar alwaysOn userMenu={<SignOut />}>
      <Box sx={{width: {md: 188}, px: 1}}>
        <Typography variant="h5" component="span">
          קביעות
        </Typography>
      </Box>
      <TitlePortal component="h1" />
    </AppBar>
  );
}

export default function ConsoleLayout({children}) {
  return (
    <Layout appBar={ConsoleAppBar} menu={ConsoleMenu} appBarAlwaysOn>
      {children}
    </Layout>
  );
}
