import {
  Alert,
  Box,
  Button,
  Card,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useLogin} from 'react-admin';

import artworkUrl from '../../../assets/images/artwork.png';
import {normalizeEmail} from '../../../logic/email';
import {normalizeSignInCode} from '../../../logic/signInCode';
import {sendRequest} from '../api/client';

function getErrorText(error, isCodeSent) {
  if (error.code !== 'invalid_request') {
    return error.message;
  }
  return isCodeSent ? 'הקוד צריך להכיל 6 ספרות.' : 'כתובת הדוא״ל אינה תקינה.';
}

export default function SignInPage() {
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const login = useLogin();
  const codeRequest = useMutation({
    mutationFn: () =>
      sendRequest('POST', '/auth/code', {body: {email: normalizeEmail(email)}}),
  });
  const verification = useMutation({
    mutationFn: () =>
      login({email: normalizeEmail(email), code: normalizeSignInCode(code)}),
  });
  const isCodeSent = codeRequest.isSuccess;
  const currentStep = isCodeSent ? verification : codeRequest;

  function submitForm(event) {
    event.preventDefault();
    currentStep.mutate();
  }

  function restartSignIn() {
    setCode('');
    codeRequest.reset();
    verification.reset();
  }

  return (
    <Box
      component="main"
      sx={{
        minHeight: '100vh',
        display: 'grid',
        placeItems: 'center',
        bgcolor: 'background.default',
      }}>
      <Card
        component="form"
        onSubmit={submitForm}
        sx={{width: 'min(400px, 92vw)', p: 4}}>
        <Stack spacing={2} sx={{textAlign: 'center'}}>
          <Box
            component="img"
            src={artworkUrl}
            alt=""
            sx={{width: 72, borderRadius: 1.5, alignSelf: 'center'}}
          />
          <Typography variant="h4" component="h1">
            מערכת העריכה
          </Typography>
          <Typography color="textSecondary">
            {isCodeSent ? (
              <>
                שלחנו קוד בן 6 ספרות אל <bdi>{normalizeEmail(email)}</bdi>
              </>
            ) : (
              'הזינו את כתובת הדוא״ל שלכם, ונשלח אליה קוד כניסה.'
            )}
          </Typography>
          {isCodeSent ? (
            <TextField
              key="code"
              label="קוד הכניסה"
              value={code}
              onChange={(event) => setCode(event.target.value)}
              autoComplete="one-time-code"
              autoFocus
              required
              slotProps={{htmlInput: {dir: 'ltr', inputMode: 'numeric'}}}
            />
          ) : (
            <TextField
              key="email"
              label="דוא״ל"
              value={email}
              onChange={(event) => setEmail(event.target.value)}
              autoComplete="email"
              autoFocus
              required
              slotProps={{htmlInput: {dir: 'ltr', inputMode: 'email'}}}
            />
          )}
          {currentStep.isError && (
            <Alert severity="error" sx={{textAlign: 'start'}}>
              {getErrorText(currentStep.error, isCodeSent)}
            </Alert>
          )}
          <Button
            type="submit"
            variant="contained"
            size="large"
            loading={currentStep.isPending}>
            {isCodeSent ? 'כניסה' : 'שליחת קוד'}
          </Button>
          {isCodeSent && (
            <Button onClick={restartSignIn}>קוד חדש או כתובת אחרת</Button>
          )}
        </Stack>
      </Card>
    </Box>
  );
}
