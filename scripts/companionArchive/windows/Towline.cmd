@echo off
setlocal

if not exist "%~dp0app\towline.mjs" (
  echo Unpack the archive first: right-click it and choose "Extract All".
  pause
  exit /b 1
)

set "NODE=%~dp0app\node.exe"
if not exist "%NODE%" for %%N in (node.exe) do set "NODE=%%~$PATH:N"
if not exist "%NODE%" (
  echo This archive has no Node.js. Use a release archive, or install Node.js 20.19 or later.
  pause
  exit /b 1
)

if "%~1"=="" echo Towline opens in your browser. After that you can close this window.
"%NODE%" "%~dp0app\towline.mjs" %*
set STATUS=%ERRORLEVEL%

rem After a double click, this window would close before anyone could read what went wrong.
if "%~1"=="" if not %STATUS%==0 pause
exit /b %STATUS%
