' Applies the crops that the import would discard, and that formatCropName encodes in a shape's name:
' "prefix left right top bottom rotatesWithShape id", with insets in thousandths of a percent.
Option Explicit

Const FULL_LENGTH = 100000
' LibreOffice rotates a bitmap at this resolution, and assumes it for one that declares none.
Const DEFAULT_PIXELS_PER_INCH = 96
Const HALF_TURN = 18000

' `prefix` is empty if no name in the document encodes a crop.
Function IsCropName(text As String, prefix As String) As Boolean
  If prefix <> "" Then IsCropName = InStr(text, prefix) = 1
End Function

' Writer imports a header once for each reference to it, and renames the pictures of each further copy.
' Their title, "cropName/originalTitle", is unaffected.
Sub RestoreCropName(picture As Object)
  Dim fields
  fields = Split(picture.Title, "/", 2)
  picture.Name = fields(0) & " " & picture.Name
  picture.Title = fields(1)
End Sub

' Returns the fields of the name and renames `shape`, because Writer can enumerate a shape several times.
Function ConsumeCropName(shape As Object)
  ConsumeCropName = Split(shape.Name, " ")
  shape.Name = "applied-" & shape.Name
End Function

' Returns the crop in `fields` in hundredths of a millimeter of `graphic`.
Function ParseCrop(fields, graphic As Object)
  Dim width As Double, height As Double, bitsPerPixel As Integer
  Dim crop As New com.sun.star.text.GraphicCrop
  ' Some formats have no size until reading this property decodes the graphic.
  bitsPerPixel = graphic.BitsPerPixel
  width = graphic.Size100thMM.Width
  height = graphic.Size100thMM.Height
  If width = 0 Then
    width = graphic.SizePixel.Width / DEFAULT_PIXELS_PER_INCH * LENGTH_PER_INCH
    height = graphic.SizePixel.Height / DEFAULT_PIXELS_PER_INCH * LENGTH_PER_INCH
  End If
  crop.Left = Val(fields(1)) / FULL_LENGTH * width
  crop.Right = Val(fields(2)) / FULL_LENGTH * width
  crop.Top = Val(fields(3)) / FULL_LENGTH * height
  crop.Bottom = Val(fields(4)) / FULL_LENGTH * height
  ParseCrop = crop
End Function

Sub RestoreCrop(picture As Object)
  Dim fields
  fields = ConsumeCropName(picture)
  If HasContent(picture.Graphic) Then picture.GraphicCrop = ParseCrop(fields, picture.Graphic)
End Sub

' LibreOffice stretches a fill over the shape's bounding box, without crop, rotation or mirroring.
Sub CropFill(shape As Object, pixelsPerInch As Long)
  Dim fields, graphic, crop, picture As Object, mediaType As String, angle As Long, isMirrored As Boolean
  fields = ConsumeCropName(shape)
  graphic = shape.FillBitmap
  If Not HasContent(graphic) Then Exit Sub
  crop = ParseCrop(fields, graphic)
  ' A margin is transparent.
  mediaType = IIf(HasSide(crop, -1), "image/png", SelectMediaType(graphic))
  If IsBitmap(graphic) And HasSide(crop, 1) Then
    graphic = CropBitmap(graphic, crop)
    crop = SelectSides(crop, -1, 0)
  End If

  If fields(5) = "true" Then
    isMirrored = HasGeometryFlag(shape, "MirroredX") Xor HasGeometryFlag(shape, "MirroredY")
    ' A shape is mirrored after its rotation, and a picture before it and only horizontally.
    angle = IIf(isMirrored, -1, 1) * shape.RotateAngle + IIf(HasGeometryFlag(shape, "MirroredY"), HALF_TURN, 0)
  End If
  If HasSide(crop, 1) Or HasSide(crop, -1) Or isMirrored Or angle <> 0 Then
    picture = AddTemporaryPicture(graphic, crop, ScaleSize(shape.Size, pixelsPerInch / DEFAULT_PIXELS_PER_INCH))
    picture.IsMirrored = isMirrored
    picture.RotateAngle = angle
    graphic = RasterizePicture(picture, mediaType, DEFAULT_PIXELS_PER_INCH)
  End If
  shape.FillBitmap = graphic
End Sub

Function ScaleSize(size, factor As Double)
  Dim result As New com.sun.star.awt.Size
  result.Width = size.Width * factor
  result.Height = size.Height * factor
  ScaleSize = result
End Function

Function HasGeometryFlag(shape As Object, flagName As String) As Boolean
  Dim entry
  For Each entry In shape.CustomShapeGeometry
    If entry.Name = flagName Then HasGeometryFlag = entry.Value
  Next
End Function
