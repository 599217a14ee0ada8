import {Alert, Button, Card, Skeleton, Stack, Typography} from '@mui/material';

/** A titled card. With `query`, it shows that query's loading and error states. */
export default function Panel({title, action, query, children, sx}) {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{p: 2.5, minWidth: 0, ...sx}}>
      <Stack spacing={1.5}>
        <Stack
          direction="row"
          useFlexGap
          sx={{
            gap: 1,
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
          }}>
          <Typography variant="h6" component="h2">
            {title}
          </Typography>
          {action}
        </Stack>
        {query?.isPending && <Skeleton variant="rounded" height={160} />}
        {query?.isError && (
          <Alert
            severity="error"
            action={
              <Button color="inherit" onClick={() => query.refetch()}>
                ניסיון נוסף
              </Button>
            }>
            {query.error.message}
          </Alert>
        )}
        {(!query || query.isSuccess) && children}
      </Stack>
    </Card>
  );
}
