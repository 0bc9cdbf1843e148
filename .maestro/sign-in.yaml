appId: app.draftside
name: Sign in with an emailed code
---
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- evalScript: ${output.email = 'manager-' + Date.now() + '@example.com'}
- tapOn: Alerts(, tab.*)?
- scrollUntilVisible:
    element: Sign in.*
- tapOn: Sign in.*
- assertVisible: Email me a code
- inputText: ${output.email}
- tapOn: Email me a code
- assertVisible: Check your email
- evalScript: >-
    ${output.code = json(http.get('http://127.0.0.1:3001/inbox').body).messages
    .find((message) => message.to === output.email).code}
- inputText: ${output.code}
- scrollUntilVisible:
    element: Sign out
