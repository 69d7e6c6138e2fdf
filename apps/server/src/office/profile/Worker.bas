' Runs inside LibreOffice and executes the commands of macroChannel.ts.
' A request is an 8-digit length followed by tab-separated fields. A reply is one line of JSON.
' Both are ASCII.
Option Explicit

Const LENGTH_DIGIT_COUNT = 8

Dim connection As Object

Sub Main
  On Error GoTo Disconnected
  Dim connector As Object
  connector = CreateUnoService("com.sun.star.connection.Connector")
  connection = connector.connect("pipe,name=" & Environ("PIPE_NAME"))
  Do
    WriteLine(RunCommand(Split(ReadText(CLng(ReadText(LENGTH_DIGIT_COUNT))), Chr(9))))
  Loop
Disconnected:
  StarDesktop.terminate()
End Sub

Function RunCommand(fields) As String
  On Error GoTo Failed
  Dim result As String
  result = "null"
  Select Case fields(0)
    Case "listLocales": result = ListLocales()
    Case "loadDocument": result = LoadDocument(fields(1), fields(2), fields(3))
    Case "acceptChanges": AcceptChanges()
    Case "keepShapeAnchorsOnPage": KeepShapeAnchorsOnPage()
    Case "deleteCroppedAreas": DeleteCroppedAreas(CLng(fields(1)), fields(2), fields(3) = "true")
    Case "hasOnlyImagesWithin": result = FormatBoolean(HasOnlyImagesWithin(CLng(fields(1))))
    Case "describeSheets": result = DescribeSheets()
    Case "widenColumns": WidenColumns(fields(1))
    Case "hasManualColumnBreak": result = HasManualColumnBreak(GetSheet(fields(1)))
    Case "fitSheet": FitSheet(GetSheet(fields(1)), CLng(fields(2)), CLng(fields(3)), CInt(fields(4)))
    Case "exportText": ExportText(fields(1), fields(2) = "true")
    Case "exportSheets": ExportSheets(fields(1), Split(fields(2), ","))
    Case "closeDocument": CloseDocument()
  End Select
  RunCommand = "{" & FormatMember("result", result) & "}"
  Exit Function
Failed:
  ' The error's text is omitted because it can contain the file name.
  RunCommand = "{" & FormatMember("errorLine", Erl) & "}"
End Function

Function ReadText(byteCount As Long) As String
  Dim bytes(), index As Long, text As String
  If connection.read(bytes, byteCount) < byteCount Then Error 62 ' Input past end of file
  For index = 0 To byteCount - 1
    text = text & Chr(bytes(index))
  Next
  ReadText = text
End Function

Sub WriteLine(text As String)
  Dim index As Long
  Dim bytes(Len(text)) As Byte
  For index = 1 To Len(text)
    bytes(index - 1) = Asc(Mid(text, index, 1))
  Next
  bytes(Len(text)) = 10
  connection.write(bytes)
End Sub

Function FormatMember(memberName As String, json) As String
  FormatMember = FormatString(memberName) & ":" & json
End Function

Function FormatString(text As String) As String
  FormatString = """" & text & """"
End Function

Function FormatBoolean(value As Boolean) As String
  FormatBoolean = IIf(value, "true", "false")
End Function

Function CreateProperty(propertyName As String, value)
  Dim propertyValue As New com.sun.star.beans.PropertyValue
  propertyValue.Name = propertyName
  propertyValue.Value = value
  CreateProperty = propertyValue
End Function
